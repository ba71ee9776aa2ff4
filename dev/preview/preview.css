@font-face {
  font-family: NotoSansSC-Regular;
  src: url('../../mobile/assets/fonts/NotoSansSC-Regular.ttf');
}
@font-face {
  font-family: NotoSansSC-Bold;
  src: url('../../mobile/assets/fonts/NotoSansSC-Bold.ttf');
}

html,
body,
#phone {
  height: 100%;
  margin: 0;
}
#phone {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}
/* Shown while the dev server compiles the app. */
#phone:empty::before {
  content: 'Starting Hoverbook';
  margin: auto;
  color: #7791b1;
  font: 15px sans-serif;
}

#panel {
  display: none;
}
* {
  scrollbar-width: none;
}
[data-testid='map-surface'] {
  cursor: grab;
  touch-action: none;
}
/* A transparent element would still take the keyboard focus and match a search of the page. */
[data-testid='prerendered'][aria-hidden='true'] {
  visibility: hidden;
}
.external-app {
  width: 248px;
  border: 0;
  border-radius: 16px;
  font:
    13px/20px NotoSansSC-Regular,
    sans-serif;
}
.external-app::backdrop {
  background: #000a;
}
.external-app :is(a, blockquote) {
  display: block;
  margin: 12px 0;
  padding: 12px;
  border-radius: 12px;
  background: #edf1f7;
  white-space: pre-line;
  overflow-wrap: anywhere;
}

.external-app button {
  width: 100%;
  height: 44px;
  border: 0;
  border-radius: 22px;
  background: #2563eb;
  color: #fff;
  font:
    13px NotoSansSC-Bold,
    sans-serif;
  cursor: pointer;
}

/* On a wide window the body is the phone. Its transform keeps the app's modals inside the frame. */
@media (min-width: 800px) {
  html {
    display: grid;
    place-items: center;
    background: #0b1626;
  }
  body {
    width: 390px;
    height: min(844px, 100vh - 48px);
    transform: translateX(-170px);
  }

  .external-app {
    transform: translateX(-170px);
  }

  /* The bezel is drawn above the app's modals, to cover their square corners. */
  body::after {
    content: '';
    position: absolute;
    inset: 0;
    z-index: 10000;
    pointer-events: none;
    border-radius: 28px;
    box-shadow:
      0 0 0 10px #000,
      0 0 0 12px #33415a;
  }
  #phone {
    border-radius: 28px;
  }
  #panel {
    display: block;
    position: absolute;
    inset: 0 auto 0 calc(100% + 48px);
    width: 292px;
    overflow: auto;
    color: #b6c2d6;
    font:
      13px/20px NotoSansSC-Regular,
      sans-serif;
  }
  #panel h2 {
    margin: 24px 0 8px;
    color: #fff;
    font:
      15px/22px NotoSansSC-Bold,
      sans-serif;
  }
  #panel ul {
    margin: 0;
    padding: 0;
  }
  #panel li {
    display: flex;
    justify-content: space-between;
    gap: 12px;
    padding: 8px 0;
    border-top: 1px solid #22304a;
  }
  #panel select {
    width: 100%;
    padding: 8px;
    border: 1px solid #33415a;
    border-radius: 8px;
    background: #13213a;
    color: #fff;
    font: inherit;
  }
  #panel code {
    color: #7df3d8;
    overflow-wrap: anywhere;
    user-select: all;
  }
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}
