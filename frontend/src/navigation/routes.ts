import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ChatRoutes } from './routes/chat';
import type { JournalRoutes } from './routes/journal';
import type { PostRoutes } from './routes/posts';
import type { SettingsRoutes } from './routes/settings';
import type { SocialRoutes } from './routes/social';
import type { StudioRoutes } from './routes/studio';
import type { VibeRoutes } from './routes/vibe';

export type TabRoutes = Record<'Home' | 'Discover' | 'Vibe' | 'Chronicle' | 'Chats', undefined>;

type BaseRoutes = {
  SignIn: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
};

export type RootRoutes = BaseRoutes &
  ChatRoutes &
  JournalRoutes &
  PostRoutes &
  SettingsRoutes &
  SocialRoutes &
  StudioRoutes &
  VibeRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  // React Navigation types useNavigation() from this global interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
