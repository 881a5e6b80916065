/** A missing program or service. Commands print the message as one line, without a stack trace. */
export class PrerequisiteError extends Error {}
