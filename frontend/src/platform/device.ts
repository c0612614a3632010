import type { ThemeId } from '@saanjh/contracts/account/users';

export type Unsubscribe = () => void;

export interface Clock {
  getCurrentTime(): Date;
}

export interface Device {
  /** An IANA name, such as `Asia/Kolkata`. */
  getTimeZone(): string;
  /** ISO 639-1 codes, most preferred first. */
  getPreferredLanguages(): string[];
  getAppVersion(): string;
}

export interface Network {
  /** Calls `listener` with the current state soon after subscribing, and then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** On iOS, `inactive` covers the app switcher, a call and system dialogs. Android reports `background` instead. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

export interface ScreenReader {
  /** Calls `listener` with whether VoiceOver or TalkBack is on soon after subscribing, and then on every change. */
  subscribe(listener: (isEnabled: boolean) => void): Unsubscribe;
}

/** The parts of the app that the operating system draws. */
export interface AppShell {
  hideSplashScreen(): Promise<void>;
  setAppIcon(themeId: ThemeId): Promise<void>;
  /** Stores the layout direction and reloads the app, which is the only way to apply it. */
  restartWithDirection(isRightToLeft: boolean): Promise<void>;
  /** While true, the app switcher shows no picture of the app. Android also blocks screenshots. */
  setContentProtected(isProtected: boolean): Promise<void>;
  /** While true, the screen does not sleep for lack of touches. */
  setScreenKeptAwake(isKeptAwake: boolean): Promise<void>;
}
