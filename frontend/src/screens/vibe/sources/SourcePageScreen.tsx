import ExternalLink from 'lucide-react-native/icons/external-link';
import GlobeX from 'lucide-react-native/icons/globe-x';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ErrorState } from '../../../components/states/ErrorState';
import { Skeleton, SkeletonShape } from '../../../components/states/Skeleton';
import type { ScreenProps } from '../../../navigation/routes';
import { getPlatform } from '../../../platform/platformServices';
import { getWebDomain } from '../../../services/vibe/sources';
import { subscribeToOnlineChange, useIsOnline } from '../../../store/deviceStatus';
import { showErrorToast } from '../../../store/toasts';
import { useTheme } from '../../../theme/ThemeProvider';

// A heavy page is readable long before it has finished loading.
const MAX_SKELETON_DURATION_MS = 3000;

function PageSkeleton(): ReactNode {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  const [hasExpired, setHasExpired] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasExpired(true), MAX_SKELETON_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  if (hasExpired) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.primary}
        style={tw`outlined absolute top-3 self-center rounded-pill bg-surface p-2`}
      />
    );
  }
  return (
    <View style={tw`absolute inset-0 bg-background`}>
      <Skeleton style={tw`gap-3 p-5`}>
        <SkeletonShape style={tw`h-7 w-3/4`} />
        <SkeletonShape style={tw`my-2 h-44 rounded-card`} />
        <SkeletonShape />
        <SkeletonShape />
        <SkeletonShape style={tw`w-2/3`} />
      </Skeleton>
    </View>
  );
}

export function SourcePageScreen({ route }: ScreenProps<'SourcePage'>): ReactNode {
  const { url } = route.params;
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { WebPage, sharing } = getPlatform();
  const isOnline = useIsOnline();
  const [currentUrl, setCurrentUrl] = useState(url);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const domain = getWebDomain(currentUrl);

  const reloadPage = useCallback(() => {
    setCurrentUrl(url);
    setStatus('loading');
  }, [url]);

  useEffect(
    () => (status === 'failed' ? subscribeToOnlineChange(reloadPage) : undefined),
    [status, reloadPage],
  );

  function renderPage(): ReactNode {
    if (status === 'failed' && !isOnline) {
      return (
        <ErrorState
          icon={WifiOff}
          title={t('common.needsInternet')}
          message={t('common.needsInternetMessage')}
        />
      );
    }
    if (status === 'failed' || domain === null) {
      return (
        <ErrorState
          icon={GlobeX}
          title={t('vibe.page.errorTitle')}
          message={t('vibe.page.errorMessage')}
          onRetry={reloadPage}
        />
      );
    }
    return (
      <>
        <WebPage
          url={url}
          onNavigate={setCurrentUrl}
          // A web view also reports the end of a load that failed.
          onLoadEnd={() => setStatus((current) => (current === 'loading' ? 'loaded' : current))}
          onError={() => setStatus('failed')}
        />
        {status === 'loading' && <PageSkeleton />}
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        isModal
        title={domain ?? t('vibe.sources.title')}
        titleIcon={currentUrl.startsWith('https:') ? Lock : LockOpen}
      >
        <IconButton
          icon={ExternalLink}
          label={t('vibe.page.openInBrowser')}
          isDisabled={domain === null}
          onPress={() => sharing.openExternalUrl(currentUrl).catch(showErrorToast)}
        />
      </ScreenHeader>
      <View style={tw`flex-1 border-t border-border`}>{renderPage()}</View>
    </Screen>
  );
}
