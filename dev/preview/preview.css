html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* On a phone, a word that is wider than its row breaks instead of overflowing. */
[dir='auto']:not([aria-hidden='true']) {
  min-width: 0;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*='safe-area-inset'] {
  padding: 44px 0 28px !important;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: white !important;
}

.status-bar {
  position: fixed;
  top: 12px;
  left: 28px;
  z-index: 10000;
  font: 14px NotoSans-SemiBold;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.desktop {
  flex: 1;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 12px;
  background: #cbd5e1;
  font: 16px NotoSans-SemiBold;
}
.desktop nav {
  display: flex;
  gap: 8px;
}
.desktop a {
  padding: 8px 16px;
  border-radius: 8px;
  color: #0f172a;
  text-decoration: none;
}
.desktop a[aria-current='true'] {
  background: #ffb800;
}
.desktop iframe {
  width: 390px;
  height: min(844px, 100vh - 96px);
  border: 8px solid #020617;
  border-radius: 40px;
  background: white;
}

/*
 * Simulates a 200% system text size. react-native-web marks text with `dir`, and
 * ignores `allowFontScaling` and `maxFontSizeMultiplier`, so the limits that the
 * components set are repeated here.
 */
.large-text [dir='auto']:not([aria-hidden='true'], [aria-hidden='true'] *) {
  zoom: 2;
}
.large-text
  [data-testid='pinned-region']
  [dir='auto']:not([aria-hidden='true'], [aria-hidden='true'] *) {
  zoom: 1.3 !important;
}
.large-text [data-testid='tab-bar'] [dir='auto'] {
  zoom: 1 !important;
}
.large-text [data-testid='banner-illustration'] {
  display: none;
}
.large-text [data-testid='banner-illustration'] ~ [role='heading'] {
  margin-right: 0;
}
