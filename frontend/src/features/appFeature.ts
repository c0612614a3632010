import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { RootRoutes, ScreenProps } from '../navigation/routes';
import type { Unsubscribe } from '../platform/device';
import type { OutboxKind } from '../services/outbox/outboxItem';
import type { Session } from '../store/session';

/** Rises from the bottom but stays in the stack: on iOS, a native modal would cover the app's toasts and sheets. */
export const MODAL_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  animationDuration: 300,
};

export type ScreenDefinitions = {
  [Name in keyof RootRoutes]?: {
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};

/** What one area of the product adds to the app. */
export interface AppFeature {
  screens: ScreenDefinitions;
  /** Screens that can also be opened before sign-in. */
  publicScreens?: ScreenDefinitions;
  outboxKinds?: OutboxKind[];
  /**
   * Runs while a member with a profile is signed in, from before the socket connects. The function that it returns
   * must also clear that member's data from memory.
   */
  startSession?(session: Session): Unsubscribe;
  /** Drawn above every screen while a member is signed in. */
  Overlay?: ComponentType;
}
