html {
  display: flex;
  height: 100%;
  overflow: hidden;
  color-scheme: light dark;
  --refresh-disc: Canvas;
}

/* The body is the phone's screen. Its transform keeps sheets and dialogs inside it. */
body {
  width: 100%;
  height: 100%;
  margin: auto;
  overflow: clip;
  background: #152f5c;
  transform: translate(0);
}

#root {
  display: flex;
  height: 100%;
}

/* A covered screen keeps its size, as on a phone. A list whose rows had none would draw them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

#status-bar,
#home-bar {
  position: fixed;
  z-index: 100000;
  display: flex;
  align-items: center;
  overflow: hidden;
  pointer-events: none;
}

#status-bar {
  inset: 0 7% auto;
  justify-content: space-between;
  height: var(--status-bar, 0);
  font:
    600 14px system-ui,
    sans-serif;
  fill: CanvasText;
}

#status-bar svg {
  height: 14px;
}

[data-status-bar='light'] #status-bar {
  fill: #fff;
}

[data-status-bar='dark'] #status-bar {
  fill: #000;
}

#home-bar {
  inset: auto 33% 8px;
  height: min(5px, var(--home-bar, 0px));
  border-radius: 3px;
  background: #8a919c;
}

@media (min-width: 600px) {
  html {
    background: light-dark(#dde3ec, #39414e);
  }

  body {
    width: 390px;
    height: min(844px, 100% - 40px);
    border-radius: 44px;
    box-shadow:
      0 0 0 10px #0b0e13,
      0 24px 60px #0006;
  }
}
