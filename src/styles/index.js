export * from './layout'
export * from './paperTheme'
export * from './tokens'
