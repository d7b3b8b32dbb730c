/* Inter, one family per weight. A full file is fetched only for a character outside its Latin subset. */
@font-face {
  font-family: Inter_400Regular;
  font-display: swap;
  src: url('inter-400-full.woff2');
  unicode-range: U+100-10FFFF;
}
@font-face {
  font-family: Inter_400Regular;
  font-display: swap;
  src: url('inter-400-latin.woff2');
  unicode-range: U+0-FF, U+131, U+152-153, U+2010-203A, U+20AC, U+2122, U+2190-2193, U+2212;
}
@font-face {
  font-family: Inter_600SemiBold;
  font-display: swap;
  src: url('inter-600-full.woff2');
  unicode-range: U+100-10FFFF;
}
@font-face {
  font-family: Inter_600SemiBold;
  font-display: swap;
  src: url('inter-600-latin.woff2');
  unicode-range: U+0-FF, U+131, U+152-153, U+2010-203A, U+20AC, U+2122, U+2190-2193, U+2212;
}
@font-face {
  font-family: Inter_800ExtraBold;
  font-display: swap;
  src: url('inter-800-full.woff2');
  unicode-range: U+100-10FFFF;
}
@font-face {
  font-family: Inter_800ExtraBold;
  font-display: swap;
  src: url('inter-800-latin.woff2');
  unicode-range: U+0-FF, U+131, U+152-153, U+2010-203A, U+20AC, U+2122, U+2190-2193, U+2212;
}
