export function startDownloadRulesListeners() {}
