// SVG building blocks for the sample's pictures. The origin is the middle, and things stand on FLOOR.

export const FLOOR = 135

export const GOLD = '#d4a344'
export const IVORY = '#fbf3e4'
export const BLUSH = '#eeb0a6'
export const ROSE = '#cf6f72'
export const CLAY = '#c5643c'
export const SAGE = '#93ab8a'
export const GREEN = '#4f7a57'
export const WOOD = '#9a6238'
export const STRAW = '#dfb77c'
export const INK = '#332a27'
export const LIGHT = '#ffd98a'

function mix(colour, target, share) {
  const channel = (hex, at) => parseInt(hex.slice(at, at + 2), 16)
  const blend = (at) => Math.round(channel(colour, at) * (1 - share) + channel(target, at) * share)
  return `#${[1, 3, 5].map((at) => blend(at).toString(16).padStart(2, '0')).join('')}`
}

export const lighter = (colour, share = 0.25) => mix(colour, '#fffaf0', share)
export const darker = (colour, share = 0.2) => mix(colour, '#2b1408', share)

const stop = (offset, colour, opacity = 1) =>
  `<stop offset="${offset}" stop-color="${colour}" stop-opacity="${opacity}"/>`
const across = (id, ...stops) => `<linearGradient id="${id}">${stops.join('')}</linearGradient>`
const outwards = (id, centre, ...stops) =>
  `<radialGradient id="${id}" ${centre}>${stops.join('')}</radialGradient>`

const GRADIENTS = {
  soft: (id, c) => across(id, stop(0, lighter(c, 0.16)), stop(0.45, c), stop(1, darker(c, 0.16))),
  metal: (id, c) =>
    across(
      id,
      stop(0, darker(c, 0.08)),
      stop(0.3, lighter(c, 0.55)),
      stop(0.6, c),
      stop(1, darker(c, 0.3)),
    ),
  glass: (id, c) =>
    across(id, stop(0, c, 0.75), stop(0.3, c, 0.25), stop(0.75, c, 0.2), stop(1, c, 0.6)),
  round: (id, c) =>
    outwards(
      id,
      'cx=".35" cy=".3" r=".8"',
      stop(0, lighter(c, 0.35)),
      stop(0.5, c),
      stop(1, darker(c)),
    ),
  glow: (id, c) => outwards(id, '', stop(0, c, 0.6), stop(0.45, c, 0.2), stop(1, c, 0)),
}

const paint = (kind) => (colour) => `url(#${kind}-${colour.slice(1)})`
export const [soft, metal, glass, round, glow] = Object.keys(GRADIENTS).map(paint)

/** The definitions of every gradient that `markup` paints with. */
export const gradientsIn = (markup) =>
  [...new Set(markup.match(/(?<=url\(#)[a-z]+-[0-9a-f]{6}/g))]
    .map((id) => GRADIENTS[id.slice(0, -7)](id, `#${id.slice(-6)}`))
    .join('')

export const all = (...parts) => parts.flat(Infinity).join('')
export const times = (count, draw) => all(Array.from({ length: count }, (_, index) => draw(index)))

export const shape = (d, fill) => `<path d="${d}" fill="${fill}"/>`
export const line = (d, colour, width = 2) =>
  `<path d="${d}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`
export const box = (x, y, width, height, fill, radius = 2) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`
export const oval = (x, y, rx, ry, fill) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`
export const dot = (x, y, radius, fill) => oval(x, y, radius, radius, fill)
export const hoop = (x, y, r) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`

const group = (attribute, parts) => `<g ${attribute}>${all(parts)}</g>`
export const at = (x, y, scale, ...parts) =>
  group(`transform="translate(${x} ${y}) scale(${scale})"`, parts)
export const turned = (degrees, ...parts) => group(`transform="rotate(${degrees})"`, parts)
export const faint = (opacity, ...parts) => group(`opacity="${opacity}"`, parts)
export const mirrored = (...parts) => all(parts, group('transform="scale(-1 1)"', parts))

export const rod = (d, colour, width) =>
  all(
    line(d, darker(colour, 0.18), width),
    at(-width / 8, -width / 8, 1, line(d, colour, width * 0.7)),
    at(-width / 5, -width / 5, 1, line(d, lighter(colour, 0.45), width * 0.22)),
  )

export const shadow = (x, width, y = FLOOR) =>
  oval(x + width / 8, y + 1, width * 1.5, 13, glow('#2b1408'))

export const polar = (degrees, radius) =>
  [Math.sin, (angle) => -Math.cos(angle)].map((axis) => axis((degrees * Math.PI) / 180) * radius)

/** From -1 to 1: looks random, but the same on every run. */
export const scatter = (seed) => (Math.abs(Math.sin(seed * 12.9898 + 1) * 43758.5453) % 1) * 2 - 1
