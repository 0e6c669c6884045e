@import '../shared/fonts.css';

@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  /* A downward drag on the court must not pull to refresh. */
  overscroll-behavior: none;
  background: #f4f6f0;
}

#root {
  display: flex;
}

/* Shown until the script has loaded. */
.placeholder {
  margin: auto;
  color: #56665e;
  font:
    15px Nunito-Bold,
    sans-serif;
  text-align: center;
}
