import { useNavigation } from '@react-navigation/native';
import { vibeModeSchema } from '@saanjh/contracts/vibe/threads';
import History from 'lucide-react-native/icons/history';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { selectMode, startNewThread, useCurrentThread } from '../../services/vibe/currentThread';
import { useTheme } from '../../theme/ThemeProvider';

export function VibeHeader(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mode = useCurrentThread((thread) => thread.mode);

  return (
    <View style={tw`min-h-15 flex-row items-center justify-between gap-2 px-3.5 py-1`}>
      <IconButton
        icon={History}
        label={t('vibe.history.title')}
        onPress={() => navigation.navigate('VibeHistory')}
      />
      <SegmentedControl
        options={vibeModeSchema.options.map((value) => ({ value, label: t(`vibe.modes.${value}`) }))}
        value={mode}
        onChange={selectMode}
        style={tw`min-w-42 shrink`}
      />
      <IconButton icon={SquarePen} label={t('vibe.newThread')} onPress={startNewThread} />
    </View>
  );
}
