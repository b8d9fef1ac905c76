/* One family for each weight, named as on the phones. Other scripts use the system font. */

@font-face {
  font-family: Inter-Regular;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-ext-400-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF, U+20A0-20AB, U+20AD-20C0;
}

@font-face {
  font-family: Inter-Regular;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-400-normal.woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2212;
}

@font-face {
  font-family: Inter-SemiBold;
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-ext-600-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF, U+20A0-20AB, U+20AD-20C0;
}

@font-face {
  font-family: Inter-SemiBold;
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-600-normal.woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2212;
}

@font-face {
  font-family: Inter-Bold;
  font-weight: 700;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-ext-700-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF, U+20A0-20AB, U+20AD-20C0;
}

@font-face {
  font-family: Inter-Bold;
  font-weight: 700;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-700-normal.woff2');
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2122, U+2212;
}
