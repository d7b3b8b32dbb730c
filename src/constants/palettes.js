// Theme colors. Every text color has a contrast ratio of at least 4.5:1 on page, card and raised.

const SHARED_COLORS = { accentFill: '#FF9A3C', onAccent: '#1A1714', scrim: 'rgba(0, 0, 0, 0.5)' }

export const PALETTES = {
  dark: {
    ...SHARED_COLORS,
    scheme: 'dark',
    page: '#121110',
    card: '#1D1B19',
    raised: '#282522',
    separator: '#2F2C28',
    outline: '#4A453F',
    foreground: '#FAF7F2',
    muted: '#B5AEA4',
    subtle: '#9A938A',
    accent: '#FF9A3C',
    positive: '#4ADE80',
    danger: '#FF7070',
    caution: '#FACC15',
    tentative: '#B9A5FF',
  },
  light: {
    ...SHARED_COLORS,
    scheme: 'light',
    page: '#F5F3EF',
    card: '#FFFFFF',
    raised: '#EEEBE5',
    separator: '#E4E0D8',
    outline: '#C9C2B6',
    foreground: '#1A1714',
    muted: '#57514A',
    subtle: '#6B645B',
    accent: '#A84A00',
    positive: '#166F38',
    danger: '#C01F2F',
    caution: '#7D5A00',
    tentative: '#6842C9',
  },
}
