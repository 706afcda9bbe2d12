@font-face {
  font-family: 'Map Label';
  font-weight: 100 900;
  src: url('@fontsource/inter/files/inter-latin-600-normal.woff2');
}
