@font-face {
  font-family: Mulish-Regular;
  src: url('../src/assets/fonts/Mulish-Regular.ttf');
  font-display: swap;
}

@font-face {
  font-family: Mulish-SemiBold;
  src: url('../src/assets/fonts/Mulish-SemiBold.ttf');
  font-display: swap;
}

@font-face {
  font-family: Mulish-Bold;
  src: url('../src/assets/fonts/Mulish-Bold.ttf');
  font-display: swap;
}
