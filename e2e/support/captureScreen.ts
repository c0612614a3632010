import path from 'node:path';
import { THEME_IDS } from '@saanjh/contracts/account/users';
import { LANGUAGE_CODES } from '@saanjh/contracts/languages';
import { listLayoutFindings } from './layoutFindings';
import { PHONE_VIEWPORT, type Phone } from './phone';

const DEFAULT_VARIANT = 'dawn';
const MAIN_SCREEN_VARIANTS = [DEFAULT_VARIANT, 'dusk', '320'];
const SMALL_VIEWPORT = { width: 320, height: 690 };
const LAYOUT_DELAY_MS = 300;

async function applyVariant(phone: Phone, variant: string): Promise<void> {
  const parts = variant.split('-');
  const themeId = THEME_IDS.find((id) => parts.includes(id)) ?? 'system';
  const language = LANGUAGE_CODES.find((code) => parts.includes(code)) ?? 'en';
  await phone.page.setViewportSize(parts.includes('320') ? SMALL_VIEWPORT : PHONE_VIEWPORT);
  await phone.setDevice({ fontScale: parts.includes('2x') ? 2 : 1 });
  await phone.page.evaluate(
    (appearance) => window.preview.setAppearance(appearance.themeId, appearance.language),
    { themeId, language },
  );
}

async function waitForRendering({ page }: Phone): Promise<void> {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
}

/**
 * Saves the current screen as `<variant>/<name>.png`, and prints its layout findings.
 * A main screen is also saved in Dusk and at 320 wide.
 */
export async function captureScreen(
  phone: Phone,
  name: string,
  { isMainScreen = false } = {},
): Promise<void> {
  const { SCREENSHOT_DIRECTORY = 'screenshots', SCREENSHOT_VARIANTS } = process.env;
  const defaultVariants = isMainScreen ? MAIN_SCREEN_VARIANTS : [DEFAULT_VARIANT];
  let appliedVariant = DEFAULT_VARIANT;
  for (const variant of SCREENSHOT_VARIANTS ? SCREENSHOT_VARIANTS.split(',') : defaultVariants) {
    if (variant !== appliedVariant) await applyVariant(phone, variant);
    appliedVariant = variant;
    await waitForRendering(phone);
    await phone.page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, variant, `${name}.png`),
      animations: 'disabled',
    });
    for (const finding of await phone.page.evaluate(listLayoutFindings))
      console.log(`${variant}/${name}: ${finding}`);
  }
  if (appliedVariant !== DEFAULT_VARIANT) await applyVariant(phone, DEFAULT_VARIANT);
}
