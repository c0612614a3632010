import { expect, type Browser, type Locator, type Page } from '@playwright/test';
import type { TestUser } from '../../backend/dev/testing/testUser';
import type { DeviceLog, DeviceSettings } from '../../frontend/dev/fakes/fakeDevice';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
const SWIPE_STEP_COUNT = 10;

export interface PhoneOptions {
  device?: Partial<DeviceSettings>;
  timeZone?: string;
  viewport?: { width: number; height: number };
  /** Tests run with Reduce Motion on unless this is set, which makes them faster. */
  hasMotion?: boolean;
  /** Runs before the app starts, for example to intercept requests with `page.route`. */
  preparePage?(page: Page): Promise<unknown>;
}

/** The preview in a browser context of its own, with the actions that a test takes on a phone. */
export class Phone {
  readonly consoleErrors: string[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.consoleErrors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      // Chromium logs every failed request, including those that the app handles.
      const isNetworkLog = /^(Failed to load resource|WebSocket connection to)/.test(message.text());
      if (message.type() === 'error' && !isNetworkLog) this.consoleErrors.push(message.text());
      if (message.text().includes('unknown or invalid utility')) this.consoleErrors.push(message.text());
    });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Ignores the screens under the current one, which stay mounted. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  getTab(name: string): Locator {
    return this.page.getByRole('tablist').last().getByRole('tab', { name });
  }

  openTab(name: string): Promise<void> {
    return this.getTab(name).click();
  }

  selectMenuItem(name: string): Promise<void> {
    return this.page.getByRole('menuitem', { name }).click();
  }

  async navigateTo(routeName: string, params?: object): Promise<void> {
    await this.page.waitForFunction(() => window.preview.navigationRef.isReady());
    await this.page.evaluate(
      (route) => window.preview.navigationRef.navigate(route.routeName, route.params),
      { routeName, params },
    );
  }

  async setDevice(settings: Partial<DeviceSettings>): Promise<void> {
    await this.page.evaluate((changes) => window.preview.settingsStore.setState(changes), settings);
  }

  readDevice(): Promise<DeviceSettings & DeviceLog> {
    return this.page.evaluate(() => ({
      ...window.preview.settingsStore.getState(),
      ...window.preview.logStore.getState(),
    }));
  }

  readStorage(): Promise<string> {
    return this.page.evaluate(() => window.preview.readStorage());
  }

  /** Sends the app to the background, sets the phone's clock, and brings the app back. */
  async returnAt(time: Date): Promise<void> {
    await this.setDevice({ lifecycleState: 'background' });
    await this.setDevice({ clockOffsetMs: time.getTime() - Date.now() });
    await this.setDevice({ lifecycleState: 'active' });
  }

  /** Starts the app, or kills it and starts it again. */
  async launchApp(): Promise<void> {
    await this.page.goto(`${process.env.PREVIEW_URL}/phone.html`);
    await expect(this.page.locator('#splash')).toHaveCount(0);
  }

  /** Presses the centre of `target`, moves by `offset`, runs `beforeRelease`, and lifts the finger. */
  async dragFinger(
    target: Locator,
    offset: { x: number; y: number },
    beforeRelease?: () => Promise<unknown>,
  ): Promise<void> {
    const box = await target.boundingBox();
    if (!box) throw new Error('target is not visible');
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step <= SWIPE_STEP_COUNT; step += 1) {
      const fraction = step / SWIPE_STEP_COUNT;
      const point = {
        x: box.x + box.width / 2 + offset.x * fraction,
        y: box.y + box.height / 2 + offset.y * fraction,
      };
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [point],
      });
    }
    await beforeRelease?.();
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
}

/** Prepares a phone that is signed in as `user`, or signed out when `user` is null. */
export async function createPhone(
  browser: Browser,
  apiUrl: string,
  user: TestUser | null,
  options: PhoneOptions,
): Promise<Phone> {
  const device = {
    apiUrl,
    pickedPhotoCount: 1,
    permissions: { notifications: 'granted' },
    ...options.device,
  };
  const localStorage = [{ name: 'fakeDevice', value: JSON.stringify({ state: device, version: 0 }) }];
  if (user) localStorage.push({ name: 'fakeKeychain.credentials', value: JSON.stringify(user.session) });

  const context = await browser.newContext({
    viewport: options.viewport ?? PHONE_VIEWPORT,
    isMobile: true,
    hasTouch: true,
    locale: 'en-IN',
    timezoneId: options.timeZone ?? 'Asia/Kolkata',
    reducedMotion: options.hasMotion ? 'no-preference' : 'reduce',
    storageState: { cookies: [], origins: [{ origin: String(process.env.PREVIEW_URL), localStorage }] },
  });
  const phone = new Phone(await context.newPage());
  await options.preparePage?.(phone.page);
  return phone;
}
