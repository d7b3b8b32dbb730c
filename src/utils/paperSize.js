// The paper size of printed documents, in points, selected by the locale's region.
import { PAPER_SIZES } from '../../rules/paperSizes.js'

const LETTER_REGIONS = /[-_](US|CA|MX|PH|PR|BZ|CL|CO|CR|GT|NI|PA|SV|VE)\b/

export function getPaperSize(locale = new Intl.DateTimeFormat().resolvedOptions().locale) {
  return LETTER_REGIONS.test(locale) ? PAPER_SIZES.letter : PAPER_SIZES.a4
}
