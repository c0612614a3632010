import { Dimensions, I18nManager } from 'react-native';
import { useDeviceSettings, watchSetting } from '../fakes/fakeDevice';

const FONT_URLS = import.meta.glob<string>('../../src/assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});
const SCALED_PROPERTIES = ['font-size', 'line-height'];
const MAX_TAP_DISTANCE = 20;

function registerFonts(): void {
  for (const [filePath, url] of Object.entries(FONT_URLS)) {
    document.fonts.add(new FontFace(filePath.replace(/^.*\/|\.ttf$/g, ''), `url(${url})`));
  }
}

/** Multiplies the sizes that React wrote on each text element by `--font-scale`, as a phone's text size does. */
function scaleTextElements(): void {
  for (const { style } of document.querySelectorAll<HTMLElement>('[style*="font-size"]')) {
    for (const property of SCALED_PROPERTIES) {
      const value = style.getPropertyValue(property);
      if (value.endsWith('px')) style.setProperty(property, `calc(${value} * var(--font-scale))`);
    }
  }
}

function emulateFontScale(): void {
  const observer = new MutationObserver(scaleTextElements);
  const updateDimensions = (): void =>
    void Object.assign(Dimensions.get('window'), { fontScale: useDeviceSettings.getState().fontScale });
  // Registered before the app's listeners, so that they read the scale too.
  Dimensions.addEventListener('change', updateDimensions);

  watchSetting('fontScale', (fontScale) => {
    document.documentElement.style.setProperty('--font-scale', String(fontScale));
    window.visualViewport?.dispatchEvent(new Event('resize'));
    if (fontScale === 1) return observer.disconnect();
    observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['style'] });
    scaleTextElements();
  });
}

/** Lets a mouse swipe as a finger does: the browser neither drags the image under it nor ends the swipe with a click. */
function emulateSwipes(): void {
  let startX = 0;
  document.addEventListener('dragstart', (event) => event.preventDefault());
  document.addEventListener('mousedown', (event) => (startX = event.clientX), { capture: true });
  document.addEventListener(
    'click',
    (event) => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.abs(event.clientX - startX) > MAX_TAP_DISTANCE) event.stopPropagation();
    },
    { capture: true },
  );
}

/** Gives the browser what a phone provides by itself: the bundled fonts, a text size and a layout direction. */
export function emulatePhone(): void {
  registerFonts();
  emulateFontScale();
  emulateSwipes();
  watchSetting('isRightToLeft', (isRTL) => {
    Object.assign(I18nManager, { isRTL });
    document.documentElement.dir = isRTL ? 'rtl' : 'ltr';
  });
}
