// The pictures of Android's widget picker. They mirror the layouts of kilocycle-integrations.
import { drawGlowFilter, drawStops, drawTexture } from './svg.mjs'

// ios/KilocycleWidgets/SnapshotProvider.swift shows the same stations.
export const PREVIEW_STATIONS = [
  { title: 'Night Jazz', initials: 'NJ', color: '#1F5F5B' },
  { title: 'World News', initials: 'WN', color: '#9C3B25' },
  { title: 'Concert Hall', initials: 'CH', color: '#27406B' },
  { title: 'Soul City', initials: 'SC', color: '#5B2F4F' }
]

const WIDE_SIZE = { width: 338, height: 158 }
const SQUARE_SIZE = { width: 158, height: 158 }
const FONT = 'font-family="Barlow Semi Condensed" font-weight="600"'

export function drawPlate({ initials, color }, { x, y, size }) {
  const centerX = x + size / 2
  const centerY = y + size / 2

  return `<circle cx="${centerX}" cy="${centerY}" r="${size * 0.36}" fill="${color}"/>
    <text x="${centerX}" y="${centerY + size * 0.07}" text-anchor="middle" font-family="Michroma" font-size="${size * 0.2}" fill="#F3E9D6">${initials}</text>
    ${drawTexture('plate-large.png', { x, y, width: size })}`
}

export function listWidgetPreviews() {
  const [playingStation, lastStation] = PREVIEW_STATIONS

  const nowPlaying = `${drawPlate(playingStation, { x: 20, y: 46, size: 84 })}
    ${drawTitle(playingStation.title, { x: 117, y: 87, size: 24, anchor: 'start' })}
    <text x="117" y="107" font-family="Barlow" font-weight="500" font-size="14" fill="#E8A546">Lisbon · Portugal</text>
    ${drawKey({ x: 294, y: 88, size: 48, isPlaying: true })}`

  const presets = PREVIEW_STATIONS.map((station, index) =>
    drawTile(station, { centerX: 55 + index * 76, size: 66 })
  ).join('')

  return [
    { name: 'now_playing', size: WIDE_SIZE, heading: 'LIVE', content: nowPlaying },
    {
      name: 'presets',
      size: WIDE_SIZE,
      heading: 'PRESETS',
      content: presets + drawKey({ x: 77, y: 103, size: 26, isPlaying: true })
    },
    {
      name: 'last_station',
      size: SQUARE_SIZE,
      heading: 'LAST STATION',
      content:
        drawTile(lastStation, { centerX: 79, size: 76 }) +
        drawKey({ x: 110, y: 103, size: 26, isPlaying: false })
    }
  ].map(({ name, size, heading, content }) => ({
    name,
    size,
    elements: drawGlass(size, heading) + content
  }))
}

function drawGlass({ width, height }, heading) {
  return `
    <linearGradient id="frame">${drawStops({ '0%': '#B3AB98', '50%': '#EFE9DA', '100%': '#B5AD9A' })}</linearGradient>
    <linearGradient id="glass" x2="0" y2="1">${drawStops({ '0%': '#0C0805', '50%': '#1C1107', '100%': '#5E2F08' })}</linearGradient>
    <linearGradient id="key" x2="0" y2="1">${drawStops({ '0%': '#FBF6E8', '100%': '#B3AB98' })}</linearGradient>
    ${drawGlowFilter('titleGlow', 6)}
    <rect width="${width}" height="${height}" rx="24" fill="url(#frame)"/>
    <rect x="6" y="6" width="${width - 12}" height="${height - 12}" rx="18" fill="url(#glass)" stroke="#5F5849"/>
    <text x="20" y="29" ${FONT} font-size="11" letter-spacing="1.5" fill="#FFB648">${heading}</text>`
}

function drawTile(station, { centerX, size }) {
  return (
    drawPlate(station, { x: centerX - size / 2, y: 115 - size, size }) +
    drawTitle(station.title, { x: centerX, y: 135, size: 14, anchor: 'middle' })
  )
}

function drawTitle(text, { x, y, size, anchor }) {
  return `<text x="${x}" y="${y}" text-anchor="${anchor}" ${FONT} font-size="${size}" fill="#FFD89A" filter="url(#titleGlow)">${text}</text>`
}

function drawKey({ x, y, size, isPlaying }) {
  const glyph = isPlaying ? 'M-5.5-7h4v14h-4zM1.5-7h4v14h-4z' : 'M-4-7v14L7.5 0z'

  return `<g transform="translate(${x} ${y})">
    <circle r="${size / 2}" fill="url(#key)" stroke="#5F5849"/>
    <path d="${glyph}" fill="#26211A" transform="scale(${size / 42})"/>
  </g>`
}
