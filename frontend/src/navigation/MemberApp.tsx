import { useEffect, type ReactNode } from 'react';
import type { ScreenDefinitions } from '../features/appFeature';
import { APP_FEATURES } from '../features/appFeatures';
import { AccountContext, type MemberAccount } from '../hooks/useAccount';
import type { Unsubscribe } from '../platform/device';
import { startPreferenceSync } from '../services/session/preferenceSync';
import { startSessionTraffic } from '../services/session/sessionLifecycle';
import { combineSubscriptions } from '../services/subscriptions';
import type { Session } from '../store/session';
import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';

const MEMBER_SCREENS: ScreenDefinitions = Object.assign(
  { Tabs: { component: TabNavigator } },
  ...APP_FEATURES.flatMap((feature) => [feature.screens, feature.publicScreens]),
);

function startMemberServices(session: Session): Unsubscribe {
  const outboxKinds = APP_FEATURES.flatMap((feature) => feature.outboxKinds ?? []);
  return combineSubscriptions([
    startPreferenceSync(),
    ...APP_FEATURES.flatMap((feature) => feature.startSession?.(session) ?? []),
    startSessionTraffic(session.store, outboxKinds),
  ]);
}

/** The app of a signed-in member who has a profile. */
export function MemberApp({ session, account }: { session: Session; account: MemberAccount }): ReactNode {
  useEffect(() => startMemberServices(session), [session]);
  return (
    <AccountContext value={account}>
      <StackNavigator screens={MEMBER_SCREENS} />
      {APP_FEATURES.map(({ Overlay }, index) => Overlay && <Overlay key={index} />)}
    </AccountContext>
  );
}
