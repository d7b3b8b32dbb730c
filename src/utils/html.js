// A template tag for printed documents. It escapes every interpolated value except `html` results.

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' }

class SafeHtml {
  constructor(source) {
    this.source = source
  }
}

function renderValue(value) {
  if (value instanceof SafeHtml) return value.source
  if (Array.isArray(value)) return value.map(renderValue).join('')
  if (value === false || value === null || value === undefined) return ''
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character])
}

/** Returns a SafeHtml, whose `source` is the HTML string. */
export const html = (strings, ...values) =>
  new SafeHtml(String.raw({ raw: strings }, ...values.map(renderValue)))
