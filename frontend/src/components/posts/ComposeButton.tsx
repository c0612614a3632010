import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { pushScreen } from '../../navigation/pushScreen';
import { useTheme } from '../../theme/ThemeProvider';
import { IconButton } from '../controls/IconButton';

/** The floating button that opens the composer. */
export function ComposeButton({ initialText }: { initialText?: string }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <IconButton
      icon={PenLine}
      variant="primary"
      size={56}
      label={t('posts.home.write')}
      onPress={() => pushScreen('Composer', { initialText })}
      style={tw`absolute bottom-4 end-4 rounded-pill bg-primary shadow-lg`}
    />
  );
}
