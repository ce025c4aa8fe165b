html,
body,
#root {
  height: 100%;
}

body {
  background: theme('colors.background');
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  overflow: hidden;
}

/* A phone's scroll bars take no width. */
* {
  scrollbar-width: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}
