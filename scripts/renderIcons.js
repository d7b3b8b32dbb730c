// Renders every icon from assets/icon.svg. Run `node scripts/renderIcons.js` after editing it.
import { readFile } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'
import sharp from 'sharp'

const SOURCE_VIEW_BOX = '0 0 1024 1024'

const ICONS = [
  // The App Store rejects an icon that has an alpha channel.
  { fileName: 'icon.png', size: 1024, isOpaque: true },
  // Android launchers show only the central two thirds of an adaptive icon.
  {
    fileName: 'adaptive-icon.png',
    size: 1024,
    viewBox: '-256 -256 1536 1536',
    css: '.background { display: none }',
  },
  { fileName: 'splash-icon.png', size: 448, cornerRadius: 224, palette: true },
  // WebP, because the sign-in screen makes this file part of the web app's first load.
  { fileName: 'logo.webp', size: 336, cornerRadius: 168 },
  { fileName: 'favicon.png', size: 64, viewBox: '92 92 840 840', cornerRadius: 14 },
  { fileName: '../public/icons/icon-192.png', size: 192, isOpaque: true, palette: true },
  { fileName: '../public/icons/icon-512.png', size: 512, isOpaque: true, palette: true },
  // Android draws only the alpha channel of a notification icon.
  {
    fileName: 'notification-icon.png',
    size: 96,
    viewBox: '112 100 800 800',
    css: '.background, .glow { display: none } .shape { fill: #FFF } .cable { stroke: #FFF; stroke-width: 44 }',
  },
]

const getAssetPath = (fileName) => fileURLToPath(new URL(`../assets/${fileName}`, import.meta.url))

const createMask = (size, cornerRadius) =>
  Buffer.from(
    `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="${cornerRadius}"/></svg>`,
  )

function renderIcon(sourceSvg, icon) {
  const { fileName, size, viewBox = SOURCE_VIEW_BOX, css = '', cornerRadius = 0 } = icon
  const svg = sourceSvg
    .replace(SOURCE_VIEW_BOX, viewBox)
    .replace('<defs>', `<style>${css}</style><defs>`)
  const image = sharp(Buffer.from(svg))
    .resize(size)
    .composite([{ input: createMask(size, cornerRadius), blend: 'dest-in' }])
  if (icon.isOpaque) image.removeAlpha()
  if (fileName.endsWith('.webp')) image.webp({ quality: 85 })
  else image.png({ compressionLevel: 9, palette: icon.palette })
  return image.toFile(getAssetPath(fileName))
}

const sourceSvg = await readFile(getAssetPath('icon.svg'), 'utf8')
for (const icon of ICONS) await renderIcon(sourceSvg, icon)
