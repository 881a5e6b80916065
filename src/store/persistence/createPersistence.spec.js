import { combineReducers, configureStore } from '@reduxjs/toolkit'
import { z } from 'zod'

import { createFakeStorage } from '../../../test/device/storage'

import { createPersistence } from './createPersistence'
import { MAX_VALUE_LENGTH } from './storageWriter'

const initialSlice = { title: '', notes: {}, pages: {} }
const declaration = {
  fields: { title: z.string() },
  collections: { notes: { schema: z.string() }, pages: { schema: z.string(), isCache: true } }
}

async function openStore(storage, sampleDeclaration = declaration) {
  const persistence = createPersistence(storage, { sample: sampleDeclaration })
  const reducer = (slice = initialSlice, action) =>
    action.type === 'change' ? { ...slice, ...action.payload } : slice
  const store = configureStore({
    reducer: combineReducers({ sample: persistence.wrapReducer('sample', reducer) }),
    middleware: () => []
  })
  await persistence.load(store)

  function saveChange(payload) {
    store.dispatch({ type: 'change', payload })
    return persistence.flush()
  }

  return { slice: store.getState().sample, saveChange }
}

function createLimitedStorage(maxLength) {
  const storage = createFakeStorage()
  const { setMany } = storage
  storage.setMany = async (entries) => {
    const values = Object.values({ ...Object.fromEntries(storage.values), ...entries })
    if (values.join('').length > maxLength) throw new Error('Disk full')
    await setMany(entries)
  }
  return storage
}

it('removes the key of a removed entry', async () => {
  const storage = createFakeStorage()
  const { saveChange } = await openStore(storage)
  await saveChange({ notes: { a: 'first', 'b:c': 'second' } })

  await saveChange({ notes: { 'b:c': 'second' } })

  expect((await openStore(storage)).slice.notes).toEqual({ 'b:c': 'second' })
})

it('runs the numbered migrations of fields and entries in order', async () => {
  const storage = createFakeStorage()
  await (await openStore(storage)).saveChange({ title: '1', notes: { a: '1' } })
  const migrateTitle = (suffix) => (fields) => ({ ...fields, title: fields.title + suffix })
  const noteMigrations = { 2: (note) => `${note}2`, 3: (note) => `${note}3` }

  const { slice } = await openStore(storage, {
    fields: declaration.fields,
    version: 3,
    migrations: { 2: migrateTitle('2'), 3: migrateTitle('3') },
    collections: { notes: { schema: z.string(), version: 3, migrations: noteMigrations } }
  })

  expect(slice).toMatchObject({ title: '123', notes: { a: '123' } })
})

it('evicts caches to make room for user data', async () => {
  const storage = createLimitedStorage(1500)
  const { saveChange } = await openStore(storage)
  const text = 'x'.repeat(1000)
  await saveChange({ pages: { a: text } })

  await saveChange({ notes: { a: text } })

  const { notes, pages } = (await openStore(storage)).slice
  expect({ notes, pages }).toEqual({ notes: { a: text }, pages: {} })
})

it('does not count a cache entry that does not fit as a failed save', async () => {
  const { saveChange } = await openStore(createLimitedStorage(500))

  expect(await saveChange({ pages: { a: 'x'.repeat(1000) } })).toBe(true)
})

it('refuses a value above the size limit and keeps the previous one', async () => {
  const storage = createFakeStorage()
  const { saveChange } = await openStore(storage)
  await saveChange({ notes: { a: 'short' } })

  const isSaved = await saveChange({ notes: { a: 'x'.repeat(MAX_VALUE_LENGTH) } })

  expect(isSaved).toBe(false)
  expect((await openStore(storage)).slice.notes).toEqual({ a: 'short' })
})
