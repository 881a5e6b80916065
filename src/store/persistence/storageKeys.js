const STATE_PREFIX = 'state:'
const CACHE_PREFIX = 'cache:'
const QUARANTINE_PREFIX = 'quarantine:'

export const getFieldsKey = (domain) => `${STATE_PREFIX}${domain}`

export const getCollectionPrefix = ({ domain, name, isCache }) =>
  `${isCache ? CACHE_PREFIX : STATE_PREFIX}${domain}:${name}:`

export const getQuarantineKey = (key) => `${QUARANTINE_PREFIX}${key}`

export const isCacheKey = (key) => key.startsWith(CACHE_PREFIX)

export const isQuarantineKey = (key) => key.startsWith(QUARANTINE_PREFIX)

export const isStateKey = (key) => key.startsWith(STATE_PREFIX)

export const getKeyDomain = (key) => key.split(':')[1]
