import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { Status } from '@saanjh/contracts/social/statuses';
import { useEffect, useState, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsScreenReaderEnabled } from '../../store/deviceStatus';
import { useTheme } from '../../theme/ThemeProvider';
import { PullToClose } from './PullToClose';
import { StatusPage } from './StatusPage';
import { useStatusPlaylist } from './useStatusPlaylist';

interface StatusPlayerProps {
  statuses: Status[];
  initialStatusId: string | undefined;
}

/** Plays `statuses` on the whole screen, and goes back after the last one. */
export function StatusPlayer({ statuses, initialStatusId }: StatusPlayerProps): ReactNode {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { status, ...playlist } = useStatusPlaylist(statuses, initialStatusId);
  // A status would advance before a screen reader has reached its text.
  const [isPaused, setIsPaused] = useState(useIsScreenReaderEnabled());
  const hasEnded = status === undefined;

  useEffect(() => {
    if (hasEnded && isFocused) navigation.goBack();
  }, [hasEnded, isFocused, navigation]);

  return (
    <View style={[tw`flex-1 bg-mediaBackground`, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <PullToClose onClose={() => navigation.goBack()}>
        {status && (
          <StatusPage
            key={status.id}
            {...playlist}
            status={status}
            isPaused={isPaused}
            onTogglePause={() => setIsPaused(!isPaused)}
          />
        )}
      </PullToClose>
    </View>
  );
}
