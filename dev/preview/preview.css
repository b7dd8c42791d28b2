@font-face {
  font-family: Poppins-Regular;
  src: url('../../src/assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: Poppins-Medium;
  src: url('../../src/assets/fonts/Poppins-Medium.ttf');
}

@font-face {
  font-family: Poppins-SemiBold;
  src: url('../../src/assets/fonts/Poppins-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
}

/* A device draws no focus ring around a text field, and selects no text during a drag. */
input,
textarea {
  outline: none;
}

body {
  user-select: none;
}

/* A device keeps each image and Svg as a bitmap, which a transform only stretches. */
[data-testid='sheet-page'],
[data-testid='sheet-layer'] {
  will-change: transform;
}

/* Native SVG text keeps repeated spaces. */
text {
  white-space: pre;
}

.auth-browser {
  border: 0;
  border-radius: 12px;
}

.auth-browser iframe {
  width: min(420px, 80vw);
  height: 500px;
  border: 0;
}
