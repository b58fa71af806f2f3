@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #0a0a0f;
}

#root {
  display: flex;
}

:focus-visible:not(.screen) {
  outline: 2px solid #3b82f6;
  outline-offset: -2px;
}

/* A second ring, for where the first lies on blue. */
button:focus-visible {
  box-shadow: inset 0 0 0 4px #fff;
}

.screen {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  outline: none;
}

.screen[inert] {
  content-visibility: hidden;
}

/* Above the sheets. */
.banners {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10000;
  pointer-events: none;
}

.glyph {
  position: relative;
  flex: none;
  width: 1em;
  font-family: Ionicons;
  line-height: 1.1;
  user-select: none;
}

.moment {
  position: absolute;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  padding: 0 12px;
  border: 0;
  font: 16px system-ui;
  cursor: pointer;
}

/* The input may be unseen, and Firefox has no time picker to show that it was chosen. */
div:has(> .moment:focus) {
  border-radius: 12px;
  outline: 2px solid #3b82f6;
  outline-offset: -2px;
}
