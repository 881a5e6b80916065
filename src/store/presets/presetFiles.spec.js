import { createPlayerTestApp } from '../../../test/createPlayerTestApp'
import { jazzStation, newsStation, rockStation } from '../../../test/factories/stations'
import { saveCustomStation, selectKnownStation } from '../stations'

import { exportPresets, importPresets, selectPresetStationIds } from '.'

const CUSTOM_URL = 'https://shed.example/live'

const listPresetNames = (app) =>
  app.select(selectPresetStationIds).map((id) => app.select(selectKnownStation, id).name)

async function importText(text, options) {
  const app = await createPlayerTestApp(options)
  app.device.documents.pickedFile = { name: 'stations.m3u', text }
  await app.dispatch(importPresets())
  return app
}

beforeEach(() => jest.useFakeTimers())

describe('exportPresets', () => {
  it('writes a file that restores the same presets on another device', async () => {
    const app = await createPlayerTestApp({ presets: [rockStation, jazzStation] })
    await app.dispatch(saveCustomStation({ name: 'Café, "Łódź"', streamUrl: CUSTOM_URL }))
    await app.dispatch(exportPresets())

    const otherApp = await importText(app.device.documents.exportedFiles[0].text)

    expect(listPresetNames(otherApp)).toEqual([rockStation.name, jazzStation.name, 'Café, "Łódź"'])
  })

  it('writes no file without presets', async () => {
    const app = await createPlayerTestApp()

    await app.dispatch(exportPresets())

    expect(app.device.documents.exportedFiles).toEqual([])
    expect(app.getNoticeMessage()).toBe('There are no presets to export.')
  })
})

describe('importPresets', () => {
  it('finds a catalog station by its id, whatever its URL', async () => {
    const app = await importText(`#RADIOBROWSERUUID:${jazzStation.id}\n${CUSTOM_URL}`)

    expect(app.select(selectPresetStationIds)).toEqual([jazzStation.id])
  })

  it('finds a catalog station by its URL', async () => {
    const app = await importText(newsStation.streamUrl)

    expect(app.select(selectPresetStationIds)).toEqual([newsStation.id])
  })

  it('reads a BOM, CRLF, comments and accented names', async () => {
    const app = await importText(
      `\uFEFF#EXTM3U\r\n# Favourites\r\n#EXTINF:-1,Rádio São João\r\n${CUSTOM_URL}\r\n`
    )

    expect(listPresetNames(app)).toEqual(['Rádio São João'])
  })

  it('reads a PLS file', async () => {
    const app = await importText(`[playlist]\nFile1=${CUSTOM_URL}\nTitle1=Shed FM`)

    expect(listPresetNames(app)).toEqual(['Shed FM'])
  })

  it('names an entry without a title after its host', async () => {
    const app = await importText('https://user:password@shed.example/live')

    expect(listPresetNames(app)).toEqual(['shed.example'])
  })

  it('appends to the presets without duplicates', async () => {
    const text = [CUSTOM_URL, jazzStation.streamUrl, CUSTOM_URL].join('\n')

    const app = await importText(text, { presets: [jazzStation] })

    expect(listPresetNames(app)).toEqual([jazzStation.name, 'shed.example'])
    expect(app.getNoticeMessage()).toBe('Added 1 preset.')
  })

  it('adds nothing the second time', async () => {
    const app = await importText(CUSTOM_URL)

    await app.dispatch(importPresets())

    expect(listPresetNames(app)).toHaveLength(1)
    expect(app.getNoticeMessage()).toBe('All of these stations are already in your presets.')
  })

  it('counts the entries that it skips', async () => {
    const app = await importText(`${CUSTOM_URL}\nC:\\Music\\song.mp3\nmms://old.example/live`)

    expect(app.getNoticeMessage()).toBe('Added 1 preset. Skipped 2 without a web address.')
  })

  it.each([
    ['an empty file', '', /No stations found/],
    ['a web page', '<!doctype html>\n<p>Hello</p>', /No stations found/],
    ['an HLS manifest', `#EXTM3U\n#EXT-X-VERSION:3\n${CUSTOM_URL}`, /single HLS stream/],
    ['UTF-16', [...CUSTOM_URL].join('\0'), /not UTF-8/],
    ['Latin-1', `#EXTINF:-1,R\uFFFDdio\n${CUSTOM_URL}`, /not UTF-8/],
    ['2,001 entries', `${CUSTOM_URL}\n`.repeat(2001), /2,000 stations/],
    ['a file over 2 MiB', '#'.repeat(2 * 1024 * 1024 + 1), /2 MB limit/]
  ])('refuses %s and names the cause', async (_, text, expectedMessage) => {
    const app = await importText(text)

    expect(app.getNoticeMessage()).toMatch(expectedMessage)
    expect(app.select(selectPresetStationIds)).toEqual([])
  })

  it('accepts exactly 2,000 entries', async () => {
    const urls = Array.from({ length: 2000 }, (_, index) => `${CUSTOM_URL}/${index}`)

    const app = await importText(urls.join('\n'))

    expect(app.select(selectPresetStationIds)).toHaveLength(2000)
  })

  it('shows no notice when the picker is cancelled', async () => {
    const app = await createPlayerTestApp()

    await app.dispatch(importPresets())

    expect(app.getNoticeMessage()).toBeNull()
  })
})
