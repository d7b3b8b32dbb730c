// Renders a receipt or quote as a printable HTML document.
import { PHOTO_URL, thumbnailOf } from '../../../rules/photos.js'
import { html } from '../../utils/html.js'
import { joinDetails } from '../../utils/text.js'
import { formatLine, formatReceipt } from './formatReceipt.js'
import { renderReceiptCss } from './receiptCss.js'

// Terms up to this many printed lines fit beside the totals. Longer terms follow the table.
const MAX_SIDE_TERMS_LINES = 8
const SIDE_TERMS_LINE_LENGTH = 55

// Returns null for a photo that has not been uploaded, because iOS cannot print local files.
function renderImage(className, url, serverUrl) {
  if (!PHOTO_URL.test(url)) return null
  return html`<img class="${className}" alt="" src="${serverUrl}${thumbnailOf(url)}" />`
}

const renderRow = ({ label, value }) =>
  html`<p class="row"><span class="muted">${label}</span> <span>${value}</span></p>`

const renderHeader = (text, status, serverUrl) =>
  html`<header>
    ${renderImage('logo', text.logoUrl, serverUrl)}
    <div class="business">
      <strong>${text.businessName}</strong>
      <p class="muted">${text.businessAddress}</p>
      <p class="muted">${text.businessContact}</p>
    </div>
    <div class="title">
      <h1>${text.title}</h1>
      <p class="muted">${text.issueDate}</p>
      ${text.statusLabel && html`<p class="status ${status}">${text.statusLabel}</p>`}
    </div>
  </header>`

const renderParty = (label, name, detail) =>
  html`<div class="party">
    <h2>${label}</h2>
    <strong>${name}</strong>
    <p class="muted">${detail}</p>
  </div>`

const renderDetails = (text) =>
  html`<section class="details">
    ${renderParty(text.clientLabel, text.clientName, text.clientContact)}
    ${renderParty('Event', text.eventName, text.venue)}
    <div>
      <h2>Dates</h2>
      ${text.dateRows.map(renderRow)}
    </div>
  </section>`

function renderLines({ lines, currency }, serverUrl) {
  const hasPhotos = lines.some((line) => line.photoUrl)
  const photoSpacer = hasPhotos && html`<span class="photo"></span>`
  return lines.map((line) => {
    const { name, qty, unitPrice, lineTotal } = formatLine(line, currency)
    const photo = renderImage('photo', line.photoUrl, serverUrl) ?? photoSpacer
    return html`<tr class="line">
      <td>
        <div class="item">${photo}<span>${name}</span></div>
      </td>
      <td class="number">${qty}</td>
      <td class="number">${unitPrice}</td>
      <td class="number">${lineTotal}</td>
    </tr>`
  })
}

// The last line shares an unbreakable row group with the totals, so they never start a page alone.
const renderTable = (text, lineRows, sideTerms) =>
  html`<table>
    <thead>
      <tr>
        <th>Description</th>
        <th class="number">Qty</th>
        <th class="number">Unit price</th>
        <th class="number">Amount</th>
      </tr>
    </thead>
    <tbody>
      ${lineRows.slice(0, -1)}
    </tbody>
    <tbody class="closing">
      ${lineRows.at(-1)}
      <tr>
        <td colspan="4">
          <div class="summary">
            ${sideTerms}
            <div class="totals">
              ${text.summaryRows.map(renderRow)}
              <p class="row total">
                <span>${text.total.label}</span> <span>${text.total.value}</span>
              </p>
            </div>
          </div>
        </td>
      </tr>
    </tbody>
  </table>`

const renderTerms = (terms) =>
  html`<section class="terms">
    <h2>Terms</h2>
    <p class="muted">${terms}</p>
  </section>`

function canFitBesideTotals(terms) {
  const lineCount = terms
    .split('\n')
    .reduce((sum, paragraph) => sum + 1 + Math.floor(paragraph.length / SIDE_TERMS_LINE_LENGTH), 0)
  return lineCount <= MAX_SIDE_TERMS_LINES
}

export function renderReceiptHtml(receipt, { paperSize, serverUrl }) {
  const text = formatReceipt(receipt)
  const terms = text.terms && renderTerms(text.terms)
  const hasSideTerms = canFitBesideTotals(text.terms)
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${text.title} - ${text.clientName}</title>
        ${renderReceiptCss(paperSize, joinDetails(text.title, text.statusLabel))}
      </head>
      <body>
        ${renderHeader(text, receipt.status, serverUrl)} ${renderDetails(text)}
        ${renderTable(text, renderLines(receipt, serverUrl), hasSideTerms && terms)}
        ${!hasSideTerms && terms}
      </body>
    </html>`.source
}
