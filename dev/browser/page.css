@font-face {
  font-family: 'SourceSans3-Regular';
  src: url('../../assets/fonts/SourceSans3-Regular.ttf');
}

@font-face {
  font-family: 'SourceSans3-SemiBold';
  src: url('../../assets/fonts/SourceSans3-SemiBold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  color-scheme: light dark;
  background: light-dark(#fbfaf6, #0b1426);
  /* As on a phone, dragging never selects text. */
  user-select: none;
}

#root {
  display: flex;
}

/* A sheet focuses its full-screen backdrop when it opens. */
[aria-modal] [tabindex]:not([role]):empty {
  outline: none;
}
