// Renders the sample's pictures into ../pictures. Run it with Node after changing a drawing.
import { fileURLToPath } from 'node:url'
import sharp from 'sharp'
import { furniture } from './furniture.js'
import { lighting } from './lighting.js'
import { bloom, leaf } from './parts.js'
import {
  all,
  at,
  BLUSH,
  box,
  darker,
  faint,
  FLOOR,
  glow,
  GOLD,
  gradientsIn,
  hoop,
  lighter,
  line,
  oval,
  SAGE,
  shape,
  times,
} from './shapes.js'
import { structures } from './structures.js'
import { tabletop } from './tabletop.js'

const pieces = { ...structures, ...lighting, ...tabletop, ...furniture }

const standing = (name, x, scale) => at(x, FLOOR * (1 - scale), scale, pieces[name])
const flanking = (name, x, scale) => [standing(name, -x, scale), standing(name, x, scale)]
const closeUp = (name, x, y) => at(-x * 2.4, -y * 2.4, 2.4, pieces[name])

const drawings = {
  ...pieces,
  'moon-arch-detail': closeUp('moon-arch', -70, -72),
  'flower-wall-detail': closeUp('flower-wall', 0, 0),
  'candelabra-detail': closeUp('candelabra', 0, -62),
  'chandelier-detail': closeUp('chandelier', -50, 22),
  'golden-hour': [pieces['moon-arch'], flanking('hurricane-vases', 168, 0.34)],
  'desert-boho': [
    standing('hexagon-arbor', 0, 1),
    standing('peacock-chair', 0, 0.62),
    flanking('pampas', 185, 0.55),
  ],
  'emerald-gala': [
    standing('velvet-curtain', 0, 1.02),
    at(0, -36, 0.42, pieces.chandelier),
    standing('loveseat', 0, 0.54),
    flanking('trumpet-vase', 196, 0.55),
  ],
  'garden-party': [
    standing('hedge-wall', 0, 0.9),
    standing('bar-cart', 0, 0.56),
    flanking('olive-tree', 186, 0.7),
  ],
  'photo-corner': [
    pieces['flower-wall'],
    standing('loveseat', 0, 0.62),
    flanking('brass-lantern', 190, 0.42),
  ],
}

const ROOMS = {
  '#e9d3b8': ['hedge-wall', 'velvet-curtain', 'olive-tree', 'loveseat', 'garden-party'],
  '#e7b9a6': ['gauze-runner', 'farm-table', 'emerald-gala'],
  '#b9c4a8': ['flower-wall', 'hexagon-arbor', 'bud-vases', 'goblets', 'easel'],
  '#c1704f': ['chiffon-drape', 'pampas', 'plinths', 'hurricane-vases'],
  '#d9a95f': ['arched-panels', 'rose-urn'],
  '#7f9c9a': ['tablecloth', 'cloche', 'birdcage', 'pouf', 'cake-stand', 'parasol'],
  '#35574d': [
    'moon-arch',
    'chiavari-chair',
    'rattan-pendant',
    'trumpet-vase',
    'tiki-torch',
    'photo-corner',
  ],
  '#7a3b3f': ['candelabra', 'peacock-chair', 'bar-cart', 'golden-hour'],
  '#2f3b52': ['taper-holders', 'fairy-lights', 'brass-lantern', 'shimmer-wall'],
  '#432c40': ['marquee-letters', 'uplight'],
  '#a9593c': ['desert-boho'],
}

// For things that hang, or are seen from above or up close.
const PLAIN_WALLS = {
  '#e9d3b8': ['rug', 'garland', 'flower-wall-detail'],
  '#b9c4a8': ['napkin'],
  '#35574d': ['charger-plate', 'moon-arch-detail'],
  '#7a3b3f': ['candelabra-detail'],
  '#2f3b52': ['festoon-lights'],
  '#4d6f74': ['paper-lanterns'],
  '#432c40': ['chandelier', 'chandelier-detail', 'neon-heart', 'mirror-ball'],
}

const plainWall = (colour) => [
  box(-300, -200, 600, 400, colour, 0),
  oval(-50, -50, 400, 300, glow(lighter(colour, 0.3))),
]

const room = (colour) => [
  plainWall(colour),
  faint(0.06, shape('M-300-200H-130L90 96H-80ZM-100-200H-50L170 96H120Z', '#fff3dc')),
  box(-300, 96, 600, 104, darker(colour, 0.13), 0),
  oval(0, 150, 330, 54, glow(lighter(colour, 0.15))),
]

function render(name, width, height, ...parts) {
  const markup = all(parts)
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width * 2}" height="${height * 2}" viewBox="${-width / 2} ${-height / 2} ${width} ${height}"><defs>${gradientsIn(markup)}</defs>${markup}</svg>`
  return sharp(Buffer.from(svg))
    .webp({ quality: 84, smartSubsample: true })
    .toFile(fileURLToPath(new URL(`../pictures/${name}.webp`, import.meta.url)))
}

const renderOn = (background, namesByColour) =>
  Object.entries(namesByColour).flatMap(([colour, names]) =>
    names.map((name) => render(name, 600, 400, background(colour), drawings[name])),
  )

await Promise.all([
  ...renderOn(room, ROOMS),
  ...renderOn(plainWall, PLAIN_WALLS),
  render(
    'logo',
    200,
    200,
    box(-100, -100, 200, 200, '#2c4a41', 0),
    line(hoop(0, 0, 78), GOLD, 3),
    times(8, (n) => leaf(0, 0, n * 45, n % 2 ? 54 : 66, n % 2 ? GOLD : SAGE)),
    bloom(0, 0, 32, BLUSH),
  ),
])
