// The XML parts of an XLSX file. Text is written as inline strings, which are never formulas.
import { escapeXString, getCellAddress, sanitizeTextContent } from 'write-excel-file/utility'

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n'
const SPREADSHEET_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main'
const RELATIONSHIP_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships'
const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006'
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml'

// `numFmtId` values are built in: 49 is Text, 4 is #,##0.00 and 22 is the locale's date and time.
const CELL_FORMATS = {
  number: { styleIndex: 0, numFmtId: 0, fontId: 0 },
  text: { styleIndex: 1, numFmtId: 49, fontId: 0, isText: true },
  header: { styleIndex: 2, numFmtId: 49, fontId: 1, isText: true },
  amount: { styleIndex: 3, numFmtId: 4, fontId: 0 },
  time: { styleIndex: 4, numFmtId: 22, fontId: 0 },
}

const renderEach = (elements, renderElement) => elements.map(renderElement).join('')

function renderCell(value, format, address) {
  if (value === '') return ''
  const { styleIndex, isText } = CELL_FORMATS[format]
  if (!isText) return `<c r="${address}" s="${styleIndex}"><v>${Number(value)}</v></c>`
  const text = sanitizeTextContent(escapeXString(value))
  return `<c r="${address}" s="${styleIndex}" t="inlineStr"><is><t>${text}</t></is></c>`
}

export function renderRow(values, columns, rowIndex) {
  const cells = renderEach(values, (value, columnIndex) =>
    renderCell(value, columns[columnIndex].format, getCellAddress(rowIndex, columnIndex)),
  )
  return `<row r="${rowIndex + 1}">${cells}</row>`
}

/** Returns a worksheet up to and including its frozen header row. */
export function renderSheetStart(columns) {
  const widths = renderEach(columns, ({ header, width }, index) => {
    const fittedWidth = Math.max(width, header.length + 2)
    return `<col min="${index + 1}" max="${index + 1}" width="${fittedWidth}" customWidth="1"/>`
  })
  const headers = columns.map((column) => column.header)
  const headerColumns = columns.map(() => ({ format: 'header' }))
  return `${DECLARATION}<worksheet xmlns="${SPREADSHEET_NAMESPACE}">
    <sheetViews><sheetView workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews>
    <cols>${widths}</cols><sheetData>${renderRow(headers, headerColumns, 0)}`
}

export const SHEET_END = '</sheetData></worksheet>'

export const getSheetPath = (sheetIndex) => `worksheets/sheet${sheetIndex + 1}.xml`

function renderStyles() {
  const formats = Object.values(CELL_FORMATS)
  const renderFormat = ({ numFmtId, fontId }) =>
    `<xf numFmtId="${numFmtId}" fontId="${fontId}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>`
  return `${DECLARATION}<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
    <fonts count="2">
      <font><sz val="11"/><name val="Calibri"/></font>
      <font><b/><sz val="11"/><name val="Calibri"/></font>
    </fonts>
    <fills count="2">
      <fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill>
    </fills>
    <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
    <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
    <cellXfs count="${formats.length}">${renderEach(formats, renderFormat)}</cellXfs>
    <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
  </styleSheet>`
}

/** `relationships` are `[type, target]`. Their ids are rId1, rId2 and so on. */
function renderRelationships(relationships) {
  const renderRelationship = ([type, target], index) =>
    `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${target}"/>`
  return `${DECLARATION}<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">${renderEach(relationships, renderRelationship)}</Relationships>`
}

function renderContentTypes(workbookParts) {
  const renderOverride = ([type, path]) =>
    `<Override PartName="/xl/${path}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`
  return `${DECLARATION}<Types xmlns="${PACKAGE_NAMESPACE}/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>
    ${renderEach([['sheet.main', 'workbook.xml'], ...workbookParts], renderOverride)}
  </Types>`
}

function renderWorkbook(sheetNames) {
  const renderSheet = (name, index) =>
    `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`
  return `${DECLARATION}<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
    <bookViews><workbookView/></bookViews><sheets>${renderEach(sheetNames, renderSheet)}</sheets>
  </workbook>`
}

/** Returns the XML of every part other than the worksheets, by path. */
export function renderPackageParts(sheetNames) {
  const worksheets = sheetNames.map((_, index) => ['worksheet', getSheetPath(index)])
  const workbookParts = [...worksheets, ['styles', 'styles.xml']]
  return {
    '[Content_Types].xml': renderContentTypes(workbookParts),
    '_rels/.rels': renderRelationships([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': renderWorkbook(sheetNames),
    'xl/_rels/workbook.xml.rels': renderRelationships(workbookParts),
    'xl/styles.xml': renderStyles(),
  }
}
