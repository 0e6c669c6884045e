/*
 * Each weight is a 14 KB Latin subset of the app's font (docs/deployment.md has
 * the command). The whole font loads only for text outside that subset.
 */

@font-face {
  font-family: Nunito-Medium;
  font-display: swap;
  src: url('../../src/assets/fonts/Nunito-Medium.ttf');
  unicode-range: U+0100-052F, U+1E00-1EFF;
}

@font-face {
  font-family: Nunito-Medium;
  font-display: swap;
  src: url('./fonts/Nunito-Medium.latin.woff2');
  unicode-range: U+0020-00FF, U+2010-2027, U+20AC, U+2122, U+2212;
}

@font-face {
  font-family: Nunito-Bold;
  font-display: swap;
  src: url('../../src/assets/fonts/Nunito-Bold.ttf');
  unicode-range: U+0100-052F, U+1E00-1EFF;
}

@font-face {
  font-family: Nunito-Bold;
  font-display: swap;
  src: url('./fonts/Nunito-Bold.latin.woff2');
  unicode-range: U+0020-00FF, U+2010-2027, U+20AC, U+2122, U+2212;
}

@font-face {
  font-family: Nunito-ExtraBold;
  font-display: swap;
  src: url('../../src/assets/fonts/Nunito-ExtraBold.ttf');
  unicode-range: U+0100-052F, U+1E00-1EFF;
}

@font-face {
  font-family: Nunito-ExtraBold;
  font-display: swap;
  src: url('./fonts/Nunito-ExtraBold.latin.woff2');
  unicode-range: U+0020-00FF, U+2010-2027, U+20AC, U+2122, U+2212;
}

@font-face {
  font-family: Nunito-Black;
  font-display: swap;
  src: url('../../src/assets/fonts/Nunito-Black.ttf');
  unicode-range: U+0100-052F, U+1E00-1EFF;
}

@font-face {
  font-family: Nunito-Black;
  font-display: swap;
  src: url('./fonts/Nunito-Black.latin.woff2');
  unicode-range: U+0020-00FF, U+2010-2027, U+20AC, U+2122, U+2212;
}
