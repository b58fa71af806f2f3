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

#root :focus-visible,
[role='dialog'] :focus-visible {
  outline: 2px solid #3b82f6;
  outline-offset: -2px;
}
