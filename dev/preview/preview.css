@font-face {
  font-family: 'Bitter-Bold';
  font-weight: 100 900;
  src: url('../../src/assets/fonts/Bitter-Bold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* Inter stands in for the phone's font, under a name in react-native-web's
   system font stack. */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 400;
  src: url('@fontsource/inter/files/inter-latin-400-normal.woff2');
}

@font-face {
  font-family: 'Segoe UI';
  font-weight: 600 700;
  src: url('@fontsource/inter/files/inter-latin-600-normal.woff2');
}

html,
body {
  height: 100%;
  margin: 0;
  color-scheme: light dark;
  font-family: 'Segoe UI', sans-serif;
}

#phone {
  display: flex;
  height: 100%;
  overflow: hidden;
}

#control-panel {
  display: none;
}

@media (min-width: 760px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: light-dark(#d9d5c7, #050d11);
  }

  #phone,
  #control-panel {
    height: min(844px, 100% - 40px);
  }

  #phone {
    width: 390px;
    border: 8px solid #1c2529;
    border-radius: 40px;
  }

  /* react-native-web appends a modal to the body. The transform confines it to
     the phone's screen, which starts 365px left of the page's centre. */
  body > div:has([aria-modal]) {
    position: fixed;
    top: 50%;
    left: calc(50% - 365px);
    width: 390px;
    height: min(844px, 100% - 40px);
    overflow: hidden;
    border-radius: 32px;
    transform: translateY(-50%);
  }

  #control-panel {
    display: block;
    width: 300px;
    overflow-y: auto;
    font-size: 13px;
  }
}

#control-panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  min-width: 0;
  margin: 0 0 16px;
  padding: 0;
  border: 0;
}

#control-panel legend {
  margin-bottom: 6px;
  padding: 0;
  font-weight: 600;
}

#control-panel button {
  padding: 7px 11px;
  border: 0;
  border-radius: 8px;
  background: light-dark(#fffdf8, #233942);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

#control-panel button[aria-pressed='true'] {
  background: #0b5c6b;
  color: #fff;
}

#control-panel output {
  width: 100%;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
