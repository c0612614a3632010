import { Dimensions, I18nManager } from 'react-native';
import { useDeviceSettings, watchSetting } from '../fakes/fakeDevice';

const FONT_URLS = import.meta.glob<string>('../../src/assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});
const SCALED_PROPERTIES = ['font-size', 'line-height'];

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

/** Gives the browser what a phone provides by itself: the bundled fonts, a text size and a layout direction. */
export function emulatePhone(): void {
  registerFonts();
  emulateFontScale();
  watchSetting('isRightToLeft', (isRTL) => {
    Object.assign(I18nManager, { isRTL });
    document.documentElement.dir = isRTL ? 'rtl' : 'ltr';
  });
}
