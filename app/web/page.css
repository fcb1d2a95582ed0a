html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  background: #ecfeff;
  overflow: hidden;
  overscroll-behavior: none;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/* React Native's default, which react-native-svg leaves out in browsers. */
svg {
  flex-shrink: 0;
}

/* A two-tone ring, visible on light and dark surfaces. */
:focus-visible {
  outline: 2px solid #164e63;
  outline-offset: 2px;
}

:focus-visible:not(input, textarea) {
  box-shadow: 0 0 0 2px #ffffff;
}

/* Inputs draw their own focus border; the transparent outline shows in forced-colors mode. */
input:focus-visible,
textarea:focus-visible {
  outline-color: transparent;
}

input,
textarea {
  min-width: 0;
  scroll-margin-block: 32px;
}
