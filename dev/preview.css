@font-face {
  font-family: 'Barlow-Regular';
  src: url('../assets/fonts/Barlow-Regular.ttf');
}

@font-face {
  font-family: 'Barlow-Medium';
  src: url('../assets/fonts/Barlow-Medium.ttf');
}

@font-face {
  font-family: 'Barlow-SemiBold';
  src: url('../assets/fonts/Barlow-SemiBold.ttf');
}

@font-face {
  font-family: 'ZillaSlab-SemiBold';
  src: url('../assets/fonts/ZillaSlab-SemiBold.ttf');
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
  margin: 0;
  background: #2b2f2a;
}

#phone {
  display: flex;
  width: 390px;
  height: min(844px, 100dvh - 40px);
  overflow: hidden;
  border: 10px solid black;
  border-radius: 36px;
  background: black;
}

/*
 * On a phone a covered screen keeps its layout and is not drawn. The navigators' browser versions either
 * remove the layout, so that a list measures its rows as empty and mounts all of them, or keep drawing.
 */
#phone [aria-hidden='true'][style*='display: none'],
#phone [style*='z-index: -1'] {
  display: flex !important;
  content-visibility: hidden;
}

/* The browser's own focus ring and selection are not red. */
#phone :focus-visible {
  outline: 2px solid #a80000;
  outline-offset: -2px;
}
#phone :is(input, textarea):focus-visible {
  outline: none;
}
#phone ::selection {
  background: color-mix(in srgb, currentColor 25%, transparent);
}

#panel {
  display: grid;
  gap: 14px;
  width: 240px;
  color: #f7f2e4;
  font: 15px Barlow-Regular;
}
#panel label,
#panel nav {
  display: grid;
  gap: 4px;
}
#panel a {
  color: #e3a32b;
}

@media (max-width: 480px) {
  #phone {
    width: 100vw;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }
  #panel {
    display: none;
  }
}
