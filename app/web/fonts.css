/* Each weight is its own family, named as on the phones. Other scripts use the system font. */

@font-face {
  font-family: Lexend-SemiBold;
  font-weight: 600;
  font-display: swap;
  src: url("@fontsource/lexend/files/lexend-latin-ext-600-normal.woff2");
  unicode-range: U+0100-02FF, U+1E00-1EFF, U+20A0-20C0;
}

@font-face {
  font-family: Lexend-SemiBold;
  font-weight: 600;
  font-display: swap;
  src: url("@fontsource/lexend/files/lexend-latin-600-normal.woff2");
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2212;
}

@font-face {
  font-family: Lexend-Bold;
  font-weight: 700;
  font-display: swap;
  src: url("@fontsource/lexend/files/lexend-latin-ext-700-normal.woff2");
  unicode-range: U+0100-02FF, U+1E00-1EFF, U+20A0-20C0;
}

@font-face {
  font-family: Lexend-Bold;
  font-weight: 700;
  font-display: swap;
  src: url("@fontsource/lexend/files/lexend-latin-700-normal.woff2");
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2212;
}

@font-face {
  font-family: SourceSans3-Regular;
  font-weight: 400;
  font-display: swap;
  src: url("@fontsource/source-sans-3/files/source-sans-3-latin-ext-400-normal.woff2");
  unicode-range: U+0100-02FF, U+1E00-1EFF, U+20A0-20C0;
}

@font-face {
  font-family: SourceSans3-Regular;
  font-weight: 400;
  font-display: swap;
  src: url("@fontsource/source-sans-3/files/source-sans-3-latin-400-normal.woff2");
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2212;
}

@font-face {
  font-family: SourceSans3-SemiBold;
  font-weight: 600;
  font-display: swap;
  src: url("@fontsource/source-sans-3/files/source-sans-3-latin-ext-600-normal.woff2");
  unicode-range: U+0100-02FF, U+1E00-1EFF, U+20A0-20C0;
}

@font-face {
  font-family: SourceSans3-SemiBold;
  font-weight: 600;
  font-display: swap;
  src: url("@fontsource/source-sans-3/files/source-sans-3-latin-600-normal.woff2");
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2212;
}

@font-face {
  font-family: SourceSans3-Bold;
  font-weight: 700;
  font-display: swap;
  src: url("@fontsource/source-sans-3/files/source-sans-3-latin-ext-700-normal.woff2");
  unicode-range: U+0100-02FF, U+1E00-1EFF, U+20A0-20C0;
}

@font-face {
  font-family: SourceSans3-Bold;
  font-weight: 700;
  font-display: swap;
  src: url("@fontsource/source-sans-3/files/source-sans-3-latin-700-normal.woff2");
  unicode-range: U+0000-00FF, U+0131, U+0152-0153, U+2000-206F, U+20AC, U+2212;
}
