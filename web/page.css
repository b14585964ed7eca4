html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  background: gainsboro;
  overflow: hidden;
}

/* On a desktop the app keeps a phone's width. */
#root {
  display: flex;
  max-width: 480px;
  margin: auto;
  overflow: hidden;
}
