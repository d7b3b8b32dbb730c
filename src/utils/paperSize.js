// The paper size of printed documents, in points, selected by the locale's region.

const LETTER = { name: 'Letter', width: 612, height: 792 }
const A4 = { name: 'A4', width: 595, height: 842 }
const LETTER_REGIONS = /[-_](US|CA|MX|PH|PR|BZ|CL|CO|CR|GT|NI|PA|SV|VE)\b/

export function getPaperSize(locale = new Intl.DateTimeFormat().resolvedOptions().locale) {
  return LETTER_REGIONS.test(locale) ? LETTER : A4
}
