// How names compare: for uniqueness, and for the order people expect (A2 before A10).

export const nameKey = (name) => name.trim().normalize('NFC').toLowerCase()

// One reused collator: localeCompare with options takes seconds per thousand names on Hermes.
export const compareNames = new Intl.Collator('en', { numeric: true, sensitivity: 'base' }).compare

export const byName = (a, b) => compareNames(a.name, b.name)
