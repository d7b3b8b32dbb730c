import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { amount, percent, quantity } from '../../rules/schemas/fields.js'
import { typedNumber, typedWholeNumber } from '../../rules/schemas/typed.js'
import { parseAmount } from '../../rules/typedAmount.js'

test('amounts are read as people type them', () => {
  const readings = [
    ['150', '150.00'],
    ['150.5', '150.50'],
    ['12,50', '12.50'],
    ['$1,200.00', '1200.00'],
    ['1.250,00 €', '1250.00'],
    ['$1,200', '1200.00'],
    [' £ 7 ', '7.00'],
    ['.5', '0.50'],
    ['CHF 1’250.50', '1250.50'],
    ['₹1,25,000', '125000.00'],
    ['1,000,000', '1000000.00'],
    ['12.5000', '12.50'],
  ]
  for (const [typed, read] of readings) assert.equal(parseAmount(typed).amount, read, typed)
})

test('an amount that reads two ways gets a message, unless its neighbours settle it', () => {
  assert.deepEqual(parseAmount('1,200'), {
    ambiguous: true,
    problem: '“1,200” can be read two ways. Write 1200 or 1,20.',
  })
  assert.equal(parseAmount('1,200', '.').amount, '1200.00')
  assert.equal(parseAmount('1,200', ',').amount, '1.20')
})

test('what is not an amount gets a message that names the cause', () => {
  const causes = [
    ['-5', /negative/],
    ['($5.00)', /negative/],
    ['0.125', /two decimal places/],
    ['9'.repeat(13), /too large/],
    ...['', 'free', '1e3', '10-15', '1.2.3', '1,20,0', '12 50', '$'].map((text) => [
      text,
      /such as/,
    ]),
  ]
  for (const [typed, cause] of causes) assert.match(parseAmount(typed).problem, cause, typed)
})

test('an amount written the way any of these countries writes it reads back unchanged', () => {
  const formats = 'en-US:USD en-GB:GBP de-DE:EUR fr-FR:EUR de-CH:CHF en-IN:INR pt-BR:BRL sv-SE:SEK'
    .split(' ')
    .map((pair) => pair.split(':'))
    .map(([locale, currency]) => new Intl.NumberFormat(locale, { style: 'currency', currency }))
  const property = fc.property(fc.constantFrom(...formats), fc.nat(), (format, cents) => {
    assert.equal(parseAmount(format.format(cents / 100)).amount, (cents / 100).toFixed(2))
  })
  fc.assert(property, { seed: 1, numRuns: 2000 })
})

test('any text gives either a message or an amount that the API takes', () => {
  const moneyish = fc.string({ unit: fc.constantFrom(..."0123456789.,' -$€eR") })
  const mark = fc.constantFrom(undefined, '.', ',')
  const text = fc.oneof(moneyish, fc.string({ unit: 'binary', size: 'large' }))
  const property = fc.property(text, mark, (typed, known) => {
    const read = parseAmount(typed, known)
    assert.ok(read.problem || amount.parse(read.amount) === read.amount)
  })
  fc.assert(property, { seed: 1, numRuns: 2000 })
})

test('a typed percentage takes a decimal comma, and a typed quantity only digits', () => {
  assert.equal(typedNumber(percent).parse(' 8,25 %'), 8.25)
  assert.equal(typedWholeNumber(quantity).parse(' 120 '), 120)
  for (const typed of ['1,000', '1.5', '0', '', '-1']) {
    assert.equal(typedWholeNumber(quantity).safeParse(typed).success, false, typed)
  }
})
