import { combineReducers } from '@reduxjs/toolkit'

import account, { accountPersistence } from './account'
import { api } from './apis'
import brief, { briefPersistence } from './brief'
import crashes, { crashesPersistence } from './crashes'
import downloadRules, { downloadRulesPersistence } from './downloadRules'
import downloads, { downloadsPersistence } from './downloads'
import history, { historyPersistence } from './history'
import opml from './opml'
import player, { playerPersistence } from './player'
import podcasts, { podcastsPersistence } from './podcasts'
import records, { recordsPersistence } from './records'
import runtime from './runtime'
import settings, { settingsPersistence } from './settings'
import stations, { stationsPersistence } from './stations'
import sync, { syncPersistence } from './sync'
import ui from './ui'
import upNext, { upNextPersistence } from './upNext'

const reducers = {
  account,
  brief,
  crashes,
  downloadRules,
  downloads,
  history,
  opml,
  player,
  podcasts,
  records,
  runtime,
  settings,
  stations,
  sync,
  ui,
  upNext
}

/** @type {Record<string, import('./persistence/createPersistence').PersistenceDeclaration>} */
export const persistenceDeclarations = {
  account: accountPersistence,
  brief: briefPersistence,
  crashes: crashesPersistence,
  downloadRules: downloadRulesPersistence,
  downloads: downloadsPersistence,
  history: historyPersistence,
  player: playerPersistence,
  podcasts: podcastsPersistence,
  records: recordsPersistence,
  settings: settingsPersistence,
  stations: stationsPersistence,
  sync: syncPersistence,
  upNext: upNextPersistence
}

export function createRootReducer(persistence) {
  const persistedReducers = Object.entries(reducers).map(([domain, reducer]) => [
    domain,
    persistence.wrapReducer(domain, reducer)
  ])
  return combineReducers({
    ...Object.fromEntries(persistedReducers),
    [api.reducerPath]: api.reducer
  })
}
