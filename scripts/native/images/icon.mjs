// The app icon: a lit tuning dial whose needle is also a transmitting mast.
import { drawGlowFilter, drawStops, drawTexture } from './svg.mjs'

export const ICON_SIZE = 1024

// The dial is drawn around the origin with this radius, then scaled.
const DIAL_RADIUS = 400
const MAST_TOP_Y = -96
const SCALE_BASELINE_Y = 196
const WAVE_HALF_ANGLE_RAD = 0.66

export function drawFaceplate() {
  return `
    <linearGradient id="faceplate">
      ${drawStops({ '0%': '#B3AB98', '22%': '#DCD5C3', '42%': '#EFE9DA', '68%': '#CFC7B4', '100%': '#B5AD9A' })}
    </linearGradient>
    <rect width="${ICON_SIZE}" height="${ICON_SIZE}" fill="url(#faceplate)"/>
    ${drawTexture('grain.png', { x: 0, y: 0, width: ICON_SIZE, height: ICON_SIZE * 7 })}`
}

export function drawDial({ radius, x = ICON_SIZE / 2, y = ICON_SIZE / 2 }) {
  return `<g transform="translate(${x} ${y}) scale(${radius / DIAL_RADIUS})">
    <linearGradient id="bezel" x2="0" y2="1">
      ${drawStops({ '0%': '#5F5849', '35%': '#A59D89', '70%': '#C9C1AD', '100%': '#FFFAF0' })}
    </linearGradient>
    <radialGradient id="lamp" cx="0.5" cy="1.02" r="0.98">
      ${drawStops({ '0%': '#E88A22', '20%': '#B8620F', '50%': '#5E2F08', '82%': '#1C1107', '100%': '#0C0805' })}
    </radialGradient>
    <clipPath id="glass"><circle r="368"/></clipPath>
    ${drawGlowFilter('dialGlow', 9)}

    <circle r="${DIAL_RADIUS}" fill="url(#bezel)"/>
    <circle r="368" fill="url(#lamp)" stroke="#0C0805" stroke-width="12"/>
    <g filter="url(#dialGlow)">
      ${drawWaves({ color: '#FFC566', radii: [100, 168, 236], width: 24 })}
      <g clip-path="url(#glass)">${drawScale()}</g>
      ${drawNeedle({ color: '#FF5230', width: 22, bottomY: 272 })}
    </g>
    <path d="M-400-400H130L-270 400H-400Z" fill="#FFFFFF" opacity="0.06" clip-path="url(#glass)"/>
  </g>`
}

/** The dial in one color, for themed icons and the notification. */
export function drawSilhouette({ radius }) {
  const center = ICON_SIZE / 2

  return `<g transform="translate(${center} ${center}) scale(${radius / DIAL_RADIUS})">
    <circle r="380" fill="none" stroke="#FFFFFF" stroke-width="40"/>
    ${drawWaves({ color: '#FFFFFF', radii: [130, 230], width: 40 })}
    <path d="M-320 ${SCALE_BASELINE_Y}H320M-220 ${SCALE_BASELINE_Y}v-56m110 56v-56m220 56v-56m110 56v-56" stroke="#FFFFFF" stroke-width="30" stroke-linecap="round"/>
    ${drawNeedle({ color: '#FFFFFF', width: 40, bottomY: 272 })}
  </g>`
}

export const LAUNCH_LOGO_SIZE = { width: 300, height: 200 }

export function drawLaunchLogo() {
  return `${drawDial({ radius: 56, x: 150, y: 62 })}
    <g text-anchor="middle">
      <text x="151" y="160" font-family="Michroma" font-size="24" letter-spacing="2" fill="#FFD89A">KILOCYCLE</text>
      <text x="152" y="184" font-family="Barlow" font-weight="600" font-size="10" letter-spacing="4" fill="#C98A32">WORLD RECEIVER</text>
    </g>`
}

function drawWaves({ color, radii, width }) {
  const arcs = radii.map((radius) => {
    const x = radius * Math.cos(WAVE_HALF_ANGLE_RAD)
    const y = radius * Math.sin(WAVE_HALF_ANGLE_RAD)
    const arc = `A${radius} ${radius} 0 0 1`
    return `M${x} ${-y}${arc} ${x} ${y}M${-x} ${y}${arc} ${-x} ${-y}`
  })
  return `<path d="${arcs.join('')}" transform="translate(0 ${MAST_TOP_Y})" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`
}

function drawScale() {
  const ticks = Array.from({ length: 21 }, (_, index) => {
    const isMajor = index % 4 === 2
    return `<path d="M${(index - 10) * 32} ${SCALE_BASELINE_Y}v${isMajor ? -78 : -38}" stroke-width="${isMajor ? 13 : 7}"/>`
  })
  return `<g stroke="#FFE3AE" stroke-linecap="round">
    ${ticks.join('')}
    <path d="M-400 ${SCALE_BASELINE_Y}H400" stroke-width="11"/>
    <path d="M-400 ${SCALE_BASELINE_Y + 24}H400" stroke-width="4" opacity="0.6"/>
  </g>`
}

function drawNeedle({ color, width, bottomY }) {
  return `<path d="M0 ${MAST_TOP_Y}V${bottomY}" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>
    <circle cy="${MAST_TOP_Y}" r="${width + 20}" fill="${color}"/>`
}
