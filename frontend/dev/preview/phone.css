html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
}
* {
  scrollbar-width: none;
}
input,
textarea,
[tabindex='-1'] {
  outline: none;
}
textarea {
  field-sizing: content;
}

/* react-native-safe-area-context reads the insets from the padding of this probe. */
body > [style*='safe-area-inset'] {
  padding: 44px 0 24px !important;
}

/* React Native mirrors the alignment of text in a right-to-left layout. */
[dir='rtl'] :not(input, textarea)[style*='text-align: left'] {
  text-align: right !important;
}
[dir='rtl'] :not(input, textarea)[style*='text-align: right'] {
  text-align: left !important;
}

/* On a phone, a placeholder has its own direction. With `dir="auto"`, an empty input is left-to-right. */
[dir='rtl'] :placeholder-shown {
  direction: rtl;
}

/* A covered screen keeps its size, as on a phone. At a size of zero, FlashList would mount every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone detaches an inactive tab. In a browser it only lies behind the active one, and would be styled and painted. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  content-visibility: hidden;
}

/* Yoga lays out only the block that grew. Below an unbroken chain of flex containers, Chromium lays out every block. */
[data-testid='markdown'] {
  display: block;
}

/* A phone runs these animations off the JavaScript thread. Without this hint, Chromium does not for one out of view. */
[style*='animation-name'] {
  will-change: transform, opacity;
}

#home-bar {
  position: fixed;
  z-index: 99999;
  pointer-events: none;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #8a848f;
}

.system-overlay {
  position: fixed;
  inset: 0;
  width: 100%;
  height: 100%;
  border: 0;
}
.system-dialog {
  border: 0;
  border-radius: 14px;
  padding: 20px;
}
.system-dialog form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
.system-dialog input {
  grid-column: span 2;
}
.system-dialog input,
.system-dialog button {
  padding: 10px;
  font: 16px system-ui;
}

/*
 * On Linux, Chromium falls back to a Grantha font for text that starts with one of the two Tamil letters it holds,
 * and draws the other letters as boxes. This puts the Tamil font into react-native-web's system font stack.
 */
@font-face {
  font-family: 'Segoe UI';
  src: local('Noto Sans Tamil Regular');
  unicode-range: U+0B80-0BFF;
}
@font-face {
  font-family: 'Segoe UI';
  font-weight: 600 700;
  src: local('Noto Sans Tamil Bold');
  unicode-range: U+0B80-0BFF;
}

/* Unicode allows no line break between a no-break character and an inline view, but Chromium breaks there. */
span:has(> button) {
  white-space: nowrap !important;
}
