export * from './AccountPage'
export * from './DialWindow'
export * from './InlineError'
export * from './SignInIntro'
