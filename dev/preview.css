html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
}
body {
  overflow: hidden;
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
@font-face {
  font-family: Nunito-Medium;
  src: url('../src/assets/fonts/Nunito-Medium.ttf');
}
@font-face {
  font-family: Nunito-Bold;
  src: url('../src/assets/fonts/Nunito-Bold.ttf');
}
@font-face {
  font-family: Nunito-ExtraBold;
  src: url('../src/assets/fonts/Nunito-ExtraBold.ttf');
}
@font-face {
  font-family: Nunito-Black;
  src: url('../src/assets/fonts/Nunito-Black.ttf');
}

/*
 * The navigator's browser build gives a covered screen `display: none`, whereas a phone keeps its
 * layout. Without a layout every list item measures 0, and a virtualized list mounts all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
