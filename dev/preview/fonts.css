/* A phone finds each font by its file name, so each file is its own family here too. */
@font-face {
  font-family: 'Michroma-Regular';
  src: url('../../assets/fonts/Michroma-Regular.ttf');
}
@font-face {
  font-family: 'Barlow-Regular';
  src: url('../../assets/fonts/Barlow-Regular.ttf');
}
@font-face {
  font-family: 'Barlow-Medium';
  src: url('../../assets/fonts/Barlow-Medium.ttf');
}
@font-face {
  font-family: 'Barlow-SemiBold';
  src: url('../../assets/fonts/Barlow-SemiBold.ttf');
}
@font-face {
  font-family: 'BarlowSemiCondensed-Medium';
  src: url('../../assets/fonts/BarlowSemiCondensed-Medium.ttf');
}
@font-face {
  font-family: 'BarlowSemiCondensed-SemiBold';
  src: url('../../assets/fonts/BarlowSemiCondensed-SemiBold.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
