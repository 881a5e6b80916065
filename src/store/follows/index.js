export function startFollowsListeners() {}
