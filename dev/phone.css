@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url('../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Lucide;
  src: url('@react-native-vector-icons/lucide/fonts/Lucide.ttf');
}

html {
  height: 100%;
  background: light-dark(#e3e5ed, #2a2d3d);
  color-scheme: light dark;
}

/* The body is the phone's screen. Its transform confines modals, which are fixed children of it. */
body {
  position: relative;
  width: 100%;
  height: 100%;
  margin: 0;
  overflow: hidden;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
}

/* A phone draws no focus ring around a text field and no permanent scroll bar. */
body :is(input, textarea):focus {
  outline: none;
}
body * {
  scrollbar-width: none;
}

/* FlashList mounts every row of a list whose screen has `display: none`. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* The masks cut the time and the icons out of a black or white layer that opposes the screen. */
.status-bar {
  --connection: url('./assets/status-online.svg');

  position: fixed;
  inset: 0 0 auto;
  z-index: 100000;
  backdrop-filter: grayscale(1) contrast(100) invert(1);
  mask:
    url('./assets/status-time.svg') 11% center no-repeat,
    var(--connection) 91% center no-repeat;
  pointer-events: none;
}

.status-bar[data-airplane-mode='true'] {
  --connection: url('./assets/status-airplane.svg');
}

@media (min-width: 800px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
    overflow: hidden;
  }

  body {
    width: 390px;
    height: min(844px, 100% - 24px);
    border-radius: 44px;
    box-shadow:
      0 0 0 1px #8886,
      0 20px 60px #12152b30;
  }
}
