// The discount, tax and deposit inputs, shared by the previews and the event's sheet.

const AMOUNT_PROPS = { inputMode: 'decimal', enterKeyHint: 'done', selectTextOnFocus: true }

export const ADJUSTMENT_FIELDS = [
  { ...AMOUNT_PROPS, name: 'discount', label: 'Discount', placeholder: '0.00' },
  { ...AMOUNT_PROPS, name: 'taxPct', label: 'Tax %', placeholder: '0' },
  { ...AMOUNT_PROPS, name: 'deposit', label: 'Deposit', placeholder: '0.00' },
]

const toFieldText = (value) => (Number(value) === 0 ? '' : String(value))

export const toAdjustmentTexts = ({ discount, taxPct, deposit }) => ({
  discount: toFieldText(discount),
  taxPct: toFieldText(taxPct),
  deposit: toFieldText(deposit),
})
