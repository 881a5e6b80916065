export * from './positions'
