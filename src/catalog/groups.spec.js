import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json'

import resources from '../i18n/resources/en/catalog.json'

import { COLLECTIONS } from './collections'
import { GENRE_ICONS, REGION_ICONS } from './groupIcons'

const rules = Object.values(COLLECTIONS)

it('has a title and a description for every collection', () => {
  const expectedTexts = { title: expect.any(String), description: expect.any(String) }

  expect(resources.collections).toEqual(
    Object.fromEntries(Object.keys(COLLECTIONS).map((id) => [id, expectedTexts]))
  )
})

it.each([
  ['genres', GENRE_ICONS],
  ['regions', REGION_ICONS]
])('has an icon for each of the %s', (resourceKey, icons) => {
  expect(Object.keys(icons)).toEqual(Object.keys(resources[resourceKey]))
})

it('uses only icons that the icon font has', () => {
  const icons = [
    ...Object.values(GENRE_ICONS),
    ...Object.values(REGION_ICONS),
    ...rules.map(({ icon }) => icon)
  ]

  expect(icons.filter((icon) => !glyphs[icon])).toEqual([])
})

it.each([
  ['genres', 'genres'],
  ['regions', 'regions'],
  ['countryCodes', 'countries']
])('defines collections with known %s', (ruleKey, resourceKey) => {
  const ids = rules.flatMap((rule) => rule[ruleKey] ?? [])

  expect(ids.filter((id) => !resources[resourceKey][id])).toEqual([])
})
