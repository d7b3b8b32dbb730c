// How each type of exported column is displayed, and how its stored value becomes a cell value.
import { convertDateToSerialNumber } from 'write-excel-file/utility'
import { formatTags } from '../../rules/imports/cellText.js'

/** `wallClockFormat` yields "YYYY-MM-DD HH:mm:ss". A spreadsheet date has no time zone. */
function toDateSerial(time, { wallClockFormat }) {
  const wallClock = wallClockFormat.format(Date.parse(time))
  return convertDateToSerialNumber(new Date(`${wallClock.replace(' ', 'T')}Z`))
}

const formatPhotoUrl = (photoUrl, { origin }) => origin + photoUrl

function formatPhotoUrls(photoUrlsJson, context) {
  const photoUrls = JSON.parse(photoUrlsJson)
  return photoUrls.map((photoUrl) => formatPhotoUrl(photoUrl, context)).join(' ')
}

/** `format` is a key of CELL_FORMATS in workbookXml.js, and `width` is in characters. */
export const COLUMN_TYPES = {
  text: { format: 'text', width: 38 },
  label: { format: 'text', width: 16 },
  tags: { format: 'text', width: 28, convertValue: (json) => formatTags(JSON.parse(json)) },
  photo: { format: 'text', width: 38, convertValue: formatPhotoUrl },
  photos: { format: 'text', width: 38, convertValue: formatPhotoUrls },
  number: { format: 'number', width: 10 },
  tally: { format: 'number', width: 10, convertValue: (count) => count || '' },
  amount: { format: 'amount', width: 14 },
  time: { format: 'time', width: 18, convertValue: toDateSerial },
}

/** Returns the cell values of `row` for `columns`. A blank cell is ''. */
export const toCellValues = (row, columns, context) =>
  columns.map(([, type, key]) => {
    const { convertValue } = COLUMN_TYPES[type]
    if (row[key] === null) return ''
    return convertValue ? convertValue(row[key], context) : row[key]
  })
