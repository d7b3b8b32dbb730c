// The stylesheet of a printed receipt or quote.
import { PALETTES } from '../../constants/palettes.js'
import { html } from '../../utils/html.js'

const { foreground, muted, separator, raised, page, accent, accentFill, danger } = PALETTES.light

export const PAGE_MARGINS = { top: 44, right: 44, bottom: 52, left: 44 }

/** `title` is generated text. User text must never be interpolated into CSS. */
export function renderReceiptCss(paperSize, title) {
  const { top, right, bottom, left } = PAGE_MARGINS
  return html`<style>
    @page {
      size: ${paperSize.name};
      margin: ${top}pt ${right}pt ${bottom}pt ${left}pt;
      font:
        8pt Helvetica,
        Roboto,
        Arial,
        sans-serif;
      color: ${muted};
      @bottom-left {
        content: '${title}';
      }
      @bottom-right {
        content: 'Page ' counter(page) ' of ' counter(pages);
      }
    }
    * {
      box-sizing: border-box;
      margin: 0;
    }
    body {
      font:
        9.5pt/1.45 'Helvetica Neue',
        Helvetica,
        Roboto,
        Arial,
        sans-serif;
      color: ${foreground};
      overflow-wrap: anywhere;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    h1 {
      font-size: 20pt;
      line-height: 1.15;
      letter-spacing: -0.4pt;
    }
    h2,
    thead th {
      font-size: 7.5pt;
      letter-spacing: 0.6pt;
      text-transform: uppercase;
      color: ${accent};
    }
    h2 {
      margin-bottom: 3pt;
      break-after: avoid;
    }
    .muted {
      color: ${muted};
      white-space: pre-line;
    }
    header {
      display: flex;
      align-items: flex-start;
      gap: 14pt;
      padding-bottom: 16pt;
      border-bottom: 2pt solid ${accentFill};
    }
    .logo {
      max-width: 110pt;
      max-height: 60pt;
      border-radius: 6pt;
    }
    .business {
      flex: 1;
    }
    .business strong {
      font-size: 13pt;
      line-height: 1.3;
    }
    .title {
      text-align: right;
      white-space: nowrap;
    }
    .status {
      display: inline-block;
      margin-top: 5pt;
      padding: 1pt 8pt;
      border: 1.5pt solid;
      border-radius: 4pt;
      font-weight: bold;
      letter-spacing: 1pt;
      text-transform: uppercase;
      color: ${danger};
    }
    .status.draft {
      color: ${muted};
    }
    .details {
      display: flex;
      gap: 20pt;
      margin: 16pt 0 18pt;
    }
    .party {
      flex: 1;
      max-width: 36%;
      overflow-wrap: break-word;
    }
    .row {
      display: flex;
      justify-content: space-between;
      gap: 12pt;
      white-space: nowrap;
    }
    table {
      width: 100%;
      border-collapse: collapse;
    }
    tr {
      break-inside: avoid;
    }
    th,
    td {
      padding: 5pt 0;
      text-align: left;
    }
    thead th {
      border-bottom: 1pt solid ${foreground};
    }
    .line td {
      border-bottom: 0.5pt solid ${separator};
    }
    .number {
      padding-left: 22pt;
      width: 1%;
      text-align: right;
      white-space: nowrap;
    }
    .number,
    .row {
      font-variant-numeric: tabular-nums;
    }
    .item {
      display: flex;
      align-items: center;
      gap: 10pt;
    }
    .photo {
      flex: none;
      width: 40pt;
      border-radius: 5pt;
    }
    img.photo {
      height: 40pt;
      object-fit: cover;
      background: ${raised};
    }
    .closing {
      break-inside: avoid;
    }
    .summary {
      display: flex;
      align-items: flex-start;
      gap: 28pt;
      margin: 6pt 0 10pt;
    }
    .totals {
      flex: none;
      min-width: 220pt;
      margin-left: auto;
    }
    .totals .row {
      padding: 2.5pt 0;
    }
    .totals .total {
      margin-top: 5pt;
      padding-top: 7pt;
      border-top: 1pt solid;
      font-size: 13pt;
      font-weight: bold;
    }
    .terms {
      flex: 1;
      padding: 10pt 12pt;
      border-radius: 6pt;
      font-size: 8.5pt;
      background: ${page};
    }
  </style>`
}
