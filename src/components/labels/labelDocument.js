// Builds the printable sheets of QR labels.
import createQrCode from 'qrcode-generator'
import { getPageSize } from '../../../rules/paperSizes.js'
import { getSlotOrigin } from '../../../rules/warehouse/labelSheets.js'
import { html } from '../../utils/html.js'

const AUTOMATIC_VERSION = 0
// Level Q restores 25% of a code, which allows for scuffed labels.
const ERROR_CORRECTION_LEVEL = 'Q'
const QUIET_ZONE_MODULES = 4
const MAX_CODE_WIDTH_RATIO = 0.46
const LONG_TITLE_LENGTH = 28

// Lengths are percentages, because iOS scales the page's CSS pixels to fit the paper.
const toPercent = (length, totalLength) => `${((100 * length) / totalLength).toFixed(3)}%`

function renderQrCode(code) {
  const qrCode = createQrCode(AUTOMATIC_VERSION, ERROR_CORRECTION_LEVEL)
  qrCode.addData(code, 'Alphanumeric')
  qrCode.make()
  const moduleCount = qrCode.getModuleCount()
  let pathData = ''
  for (let row = 0; row < moduleCount; row += 1) {
    for (let column = 0; column < moduleCount; column += 1) {
      if (qrCode.isDark(row, column)) pathData += `M${column} ${row}h1v1h-1z`
    }
  }
  const size = moduleCount + 2 * QUIET_ZONE_MODULES
  const viewBox = [-QUIET_ZONE_MODULES, -QUIET_ZONE_MODULES, size, size].join(' ')
  return html`<svg viewBox="${viewBox}"><path d="${pathData}" /></svg>`
}

// A sheet element ends at its last row, so that rounding cannot overflow onto a blank page.
const getContentHeight = (template) => getSlotOrigin(template, template.labelsPerSheet).top

function renderLabel({ code, title, subtitle }, slotIndex, template) {
  const origin = getSlotOrigin(template, slotIndex)
  const left = toPercent(origin.left, template.paper.width)
  const top = toPercent(origin.top, getContentHeight(template))
  return html`<div class="label" style="left: ${left}; top: ${top}">
    ${renderQrCode(code)}
    <div class="text">
      <p class="title ${title.length > LONG_TITLE_LENGTH && 'long'}">${title}</p>
      <p class="subtitle">${subtitle}</p>
    </div>
  </div>`
}

const renderSheet = (slots, template) =>
  html`<section>
    ${slots.map((label, slotIndex) => label && renderLabel(label, slotIndex, template))}
  </section>`

// Encoding QR codes is slow on a phone, so the event loop runs between sheets.
async function renderSheets(sheets, template) {
  const renderedSheets = []
  for (const slots of sheets) {
    await new Promise((resolve) => setTimeout(resolve))
    renderedSheets.push(renderSheet(slots, template))
  }
  return renderedSheets
}

/** `sheets` is the result of paginateLabels. Returns the options for printDocument and sharePdf. */
export async function buildLabelDocument(sheets, template) {
  const { paper, labelWidth, labelHeight } = template
  const contentHeight = getContentHeight(template)
  const codeWidth = Math.min(labelHeight, labelWidth * MAX_CODE_WIDTH_RATIO)
  const fontSize = Math.min(labelHeight / 6, (labelWidth - codeWidth) / 8.5)
  const { source } = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>Labels</title>
        <style>
          @page {
            size: ${paper.name};
            margin: 0;
          }
          * {
            box-sizing: border-box;
            margin: 0;
          }
          body {
            font-family: Helvetica, Arial, sans-serif;
            font-size: ${fontSize}pt;
            line-height: 1.15;
            color: #000;
          }
          section {
            position: relative;
            aspect-ratio: ${paper.width / contentHeight};
          }
          section + section {
            break-before: page;
          }
          .label {
            position: absolute;
            display: flex;
            align-items: center;
            overflow: hidden;
            width: ${toPercent(labelWidth, paper.width)};
            height: ${toPercent(labelHeight, contentHeight)};
          }
          svg {
            flex: none;
            width: ${toPercent(codeWidth, labelWidth)};
          }
          .text {
            min-width: 0;
            padding-right: 4%;
          }
          p {
            display: -webkit-box;
            -webkit-box-orient: vertical;
            overflow: hidden;
            overflow-wrap: anywhere;
          }
          .title {
            font-weight: 700;
            -webkit-line-clamp: 3;
          }
          .title.long {
            font-size: 0.7em;
            -webkit-line-clamp: 5;
          }
          .subtitle {
            margin-top: 0.3em;
            font-size: 0.7em;
            -webkit-line-clamp: 1;
          }
        </style>
      </head>
      <body>
        ${await renderSheets(sheets, template)}
      </body>
    </html>`
  const margins = { top: 0, right: 0, bottom: 0, left: 0 }
  return { html: source, ...getPageSize(paper), margins }
}
