@font-face {
  font-family: 'Noto Sans';
  font-weight: 400;
  font-display: swap;
  src: url('../../../src/assets/fonts/NotoSans-Regular.ttf');
}

@font-face {
  font-family: 'Noto Sans';
  font-weight: 600;
  font-display: swap;
  src: url('../../../src/assets/fonts/NotoSans-SemiBold.ttf');
}

@font-face {
  font-family: 'Noto Sans';
  font-weight: 800;
  font-display: swap;
  src: url('../../../src/assets/fonts/NotoSans-ExtraBold.ttf');
}

@font-face {
  font-family: 'Noto Sans Devanagari';
  font-display: swap;
  src: url('../../../src/assets/fonts/NotoSansDevanagari-Regular.ttf');
  unicode-range: U+0900-097F, U+200C-200D;
}

@font-face {
  font-family: 'Noto Sans Tamil';
  font-display: swap;
  src: url('../../../src/assets/fonts/NotoSansTamil-Regular.ttf');
  unicode-range: U+0B80-0BFF;
}

@font-face {
  font-family: Ionicons;
  font-display: block;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}
