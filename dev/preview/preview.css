@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  height: 100%;
  background: #cfd8dc;
}

/* The transform makes the phone-sized body the containing block of modals. */
body {
  max-width: 430px;
  height: 100%;
  margin: 0 auto;
  overflow: hidden;
  transform: translateX(0);
}

#root {
  display: flex;
  height: 100%;
}

/* Fields draw their own focus state, and phones have no focus ring. */
input,
textarea {
  outline: none;
}

/* A multi-line input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A covered screen keeps its size on a phone. With no size, a list would render all of its rows. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
