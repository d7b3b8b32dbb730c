import assert from 'node:assert/strict'
import { test } from 'node:test'
import { buildReceipt } from '../../rules/receipts/buildReceipt.js'
import { renderReceiptHtml } from '../../src/components/billing/receiptHtml.js'
import { getPaperSize } from '../../src/utils/paperSize.js'
import { formatMoney } from '../../src/utils/text.js'
import { june } from '../support/dates.js'

const SERVER_URL = 'https://festoon.example'
const LOS_ANGELES_OFFSETS = { issuedAt: -420, startAt: -420, endAt: -420, returnDueAt: -420 }

/** Returns a receipt for 3 × 3.35 at 10% tax, with `text` in every free-text field. */
function createReceipt({ text = 'Text', deposit = '0.00' } = {}) {
  const times = { startAt: june(11, 2), endAt: june(11, 5), returnDueAt: june(12, 5) }
  const content = buildReceipt({
    kind: 'rental',
    event: { ...times, name: text, clientName: text, clientContact: text, venue: text },
    workspace: { name: text, address: text, contact: text, terms: text, currency: 'USD' },
    lines: [{ name: text, qty: 3, unitPrice: '3.35' }],
    adjustments: { discount: '0.00', taxPct: 10, deposit },
  })
  const heading = { ...content.heading, utcOffsets: LOS_ANGELES_OFFSETS }
  return { ...content, heading, number: 7, status: 'issued', issuedAt: june(13, 2) }
}

const renderHtml = (receipt) =>
  renderReceiptHtml(receipt, { paperSize: getPaperSize('en-US'), serverUrl: SERVER_URL })

const renderText = (receipt) => renderHtml(receipt).replace(/<[^>]*>/g, '')

const formatDollars = (amount) => formatMoney(amount, 'USD')

function renderQuoteHtml(photoUrl) {
  const receipt = createReceipt()
  return renderHtml({ ...receipt, kind: 'quote', lines: [{ ...receipt.lines[0], photoUrl }] })
}

test('a negative total is printed as a positive refund', () => {
  const text = renderText(createReceipt({ deposit: '20.00' }))
  assert.ok(text.includes(`Refund due ${formatDollars('8.94')}`))
})

test('markup in every text field is escaped', () => {
  const html = renderHtml(createReceipt({ text: '</style><marquee>Ada & Co</marquee>' }))
  assert.doesNotMatch(html, /<marquee>/)
  assert.match(html, /&lt;marquee&gt;Ada &amp; Co/)
})

test('dates are printed at the receipt’s stored UTC offsets', () => {
  assert.match(renderText(createReceipt()), /Starts Thu 10 Jun 2027, (7:00\spm|19:00)/)
})

test('long terms follow the table, where they can break across pages', () => {
  const html = renderHtml(createReceipt({ text: 'Clause\n'.repeat(40) }))
  assert.ok(html.indexOf('<h2>Terms</h2>') > html.indexOf('</table>'))
})

test('a void receipt is marked as void', () => {
  assert.match(renderHtml({ ...createReceipt(), status: 'void' }), />Void</)
})

test('a quote references the thumbnail of an uploaded photo', () => {
  const photoPath = `/photos/${'a'.repeat(32)}`
  assert.ok(renderQuoteHtml(`${photoPath}.jpg`).includes(`${SERVER_URL}${photoPath}.thumb.jpg`))
})

test('a quote omits a photo that has not been uploaded', () => {
  assert.doesNotMatch(renderQuoteHtml('file:///photo.jpg'), /<img/)
})

for (const [locale, expectedName] of [
  ['en-US', 'Letter'],
  ['fr-CA', 'Letter'],
  ['en-GB', 'A4'],
  ['th-TH-u-ca-buddhist', 'A4'],
]) {
  test(`the paper size for ${locale} is ${expectedName}`, () => {
    assert.equal(getPaperSize(locale).name, expectedName)
  })
}
