import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryFallback } from '../components/states/QueryFallback';
import type { ScreenDefinitions } from '../features/appFeature';
import { APP_FEATURES } from '../features/appFeatures';
import { isMemberAccount } from '../hooks/useAccount';
import { LaunchIndicator } from '../screens/auth/LaunchIndicator';
import { ProfileSetupScreen } from '../screens/auth/ProfileSetupScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { ACCOUNT_QUERY } from '../services/session/account';
import { useSessionStore, type Session } from '../store/session';
import { MemberApp } from './MemberApp';
import { StackNavigator } from './StackNavigator';

const SIGNED_OUT_SCREENS: ScreenDefinitions = Object.assign(
  { SignIn: { component: SignInScreen } },
  ...APP_FEATURES.map((feature) => feature.publicScreens),
);
const SETUP_SCREENS: ScreenDefinitions = { ProfileSetup: { component: ProfileSetupScreen } };

function SignedInNavigator({ session }: { session: Session }): ReactNode {
  const accountQuery = useQuery(ACCOUNT_QUERY);
  const account = accountQuery.data;
  if (!account) return <QueryFallback query={accountQuery} skeleton={<LaunchIndicator />} />;
  return isMemberAccount(account) ? (
    <MemberApp session={session} account={account} />
  ) : (
    <StackNavigator screens={SETUP_SCREENS} />
  );
}

export function RootNavigator(): ReactNode {
  const session = useSessionStore((state) => state.session);
  return session ? (
    <SignedInNavigator key={session.userId} session={session} />
  ) : (
    <StackNavigator screens={SIGNED_OUT_SCREENS} />
  );
}
