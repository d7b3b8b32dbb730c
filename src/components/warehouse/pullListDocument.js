// Builds the printed pull list: no prices, and a blank column for the return count.
import { getPageSize } from '../../../rules/paperSizes.js'
import {
  hasPullDifference,
  isPulled,
  listSubHiredLines,
} from '../../../rules/warehouse/pullList.js'
import { formatDateTime, formatDateTimeRange } from '../../utils/dates.js'
import { html } from '../../utils/html.js'
import { formatRowDifference } from './warehouseText.js'

const MARGIN_POINTS = 40

const renderDetail = (term, description) =>
  Boolean(description) &&
  html`<div>
    <dt>${term}</dt>
    <dd>${description}</dd>
  </div>`

const renderRow = ({ location, itemName, note, qty, isChecked }) =>
  html`<tr>
    <td><span class="checkbox">${isChecked && '✓'}</span></td>
    <td class="location">${location}</td>
    <td>${itemName}${note && html`<small>${note}</small>`}</td>
    <td class="quantity">${qty}</td>
    <td class="blank"></td>
  </tr>`

const toOwnedRow = (row) => ({
  location: row.locationPath,
  itemName: row.itemName,
  note: hasPullDifference(row) && formatRowDifference(row),
  qty: row.requiredQty,
  isChecked: isPulled(row),
})

const toSubHiredRow = (line) => ({
  location: 'Sub-hired',
  itemName: line.itemName,
  note: `From ${line.supplier || 'a supplier'}`,
  qty: line.subHiredQty,
})

/** `rows` come from usePullRows. Returns the options for printDocument. */
export function buildPullListDocument({ event, rows, businessName, paper }) {
  const tableRows = [...rows.map(toOwnedRow), ...listSubHiredLines(event).map(toSubHiredRow)]
  const { source } = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>Pull list, ${event.name}</title>
        <style>
          @page {
            size: ${paper.name};
            margin: ${MARGIN_POINTS}pt;
          }
          * {
            box-sizing: border-box;
            margin: 0;
          }
          body {
            font:
              10.5pt/1.3 Helvetica,
              Arial,
              sans-serif;
            color: #1a1714;
            overflow-wrap: anywhere;
          }
          h1 {
            margin: 2pt 0 12pt;
            font-size: 20pt;
          }
          dl {
            display: grid;
            grid-template-columns: 1fr 1fr;
            gap: 8pt 20pt;
            margin-bottom: 12pt;
          }
          dd {
            white-space: pre-wrap;
          }
          .notes {
            display: block;
          }
          .caption,
          dt,
          th {
            font-size: 8pt;
            font-weight: 700;
            letter-spacing: 0.4pt;
            text-transform: uppercase;
            color: #57514a;
          }
          table {
            width: 100%;
            border-collapse: collapse;
            table-layout: fixed;
          }
          tr {
            break-inside: avoid;
          }
          th,
          td {
            padding: 7pt 8pt;
            text-align: left;
            border-bottom: 0.5pt solid #9a938a;
          }
          th {
            border-bottom: 1.5pt solid #1a1714;
          }
          small {
            display: block;
            color: #57514a;
          }
          .pulled {
            width: 52pt;
          }
          .location {
            width: 22%;
            font-weight: 700;
          }
          .quantity {
            width: 64pt;
            text-align: right;
            font-weight: 700;
          }
          .blank {
            width: 96pt;
            border-left: 0.5pt solid #9a938a;
          }
          .checkbox {
            display: block;
            width: 14pt;
            height: 14pt;
            line-height: 12pt;
            text-align: center;
            border: 1pt solid;
            border-radius: 3pt;
          }
          footer {
            display: flex;
            gap: 20pt;
            padding-top: 40pt;
            break-inside: avoid;
          }
          footer p {
            flex: 1;
            padding-top: 4pt;
            border-top: 0.5pt solid;
          }
        </style>
      </head>
      <body>
        <p class="caption">Pull list · ${businessName}</p>
        <h1>${event.name}</h1>
        <dl>
          ${renderDetail('Client', event.clientName)} ${renderDetail('Venue', event.venue)}
          ${renderDetail('Leaves', event.leavesAt && formatDateTime(event.leavesAt))}
          ${renderDetail('Event', formatDateTimeRange(event.startAt, event.endAt))}
          ${renderDetail('Due back', formatDateTime(event.returnDueAt))}
        </dl>
        <dl class="notes">${renderDetail('Notes', event.notes)}</dl>
        <table>
          <thead>
            <tr>
              <th class="pulled">Pulled</th>
              <th class="location">Location</th>
              <th>Item</th>
              <th class="quantity">Qty</th>
              <th class="blank">Returned</th>
            </tr>
          </thead>
          <tbody>
            ${tableRows.map(renderRow)}
          </tbody>
        </table>
        <footer class="caption">
          <p>Pulled by</p>
          <p>Checked in by</p>
        </footer>
      </body>
    </html>`
  const margins = {
    top: MARGIN_POINTS,
    right: MARGIN_POINTS,
    bottom: MARGIN_POINTS,
    left: MARGIN_POINTS,
  }
  return { html: source, ...getPageSize(paper), margins }
}
