export * from './AppContext'
export * from './ListScreen'
