html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

html {
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: thin;
}

input {
  text-overflow: ellipsis;
}

/* A multiline field grows with its text, as it does on the phones. */
textarea {
  field-sizing: content;
}

:focus-visible {
  outline: 2px solid light-dark(#0062cc, #52a8ff);
  outline-offset: -2px;
}

/* The map cancels a tap's mouse events, so the browser would still assume the keyboard. */
[data-input-type='touch'] :focus-visible:not(input, textarea) {
  outline: none;
}

/* A title takes the focus when its screen opens, but it is not a control. */
:is(h1, h2):focus-visible {
  outline: none;
}
