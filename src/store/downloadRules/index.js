export { startDownloadRulesListeners } from './downloadRulesListeners'
export { default, downloadRulesPersistence } from './downloadRulesSlice'
export * from './ruleActions'
export * from './ruleSelectors'
