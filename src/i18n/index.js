import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'

import account from './resources/en/account.json'
import brief from './resources/en/brief.json'
import catalog from './resources/en/catalog.json'
import downloads from './resources/en/downloads.json'
import general from './resources/en/general.json'
import integrations from './resources/en/integrations.json'
import player from './resources/en/player.json'
import podcasts from './resources/en/podcasts.json'
import radio from './resources/en/radio.json'
import receiver from './resources/en/receiver.json'

const translation = {
  account,
  brief,
  catalog,
  downloads,
  general,
  integrations,
  player,
  podcasts,
  radio,
  receiver
}

export const i18n = createInstance()

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false }
})
