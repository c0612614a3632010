import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Confirmation } from '../../store/dialogs';
import { useTheme } from '../../theme/ThemeProvider';
import { IconTile } from '../artwork/IconTile';
import { Button } from '../controls/Button';
import { CenteredMessage } from '../states/CenteredMessage';

interface ConfirmationContentProps {
  confirmation: Confirmation;
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmationContent({ confirmation, onAnswer }: ConfirmationContentProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();
  const {
    icon,
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    isDestructive,
  } = confirmation;
  return (
    <>
      <CenteredMessage
        artwork={
          isLargeText ? undefined : (
            <IconTile icon={icon} size={56} tone={isDestructive ? 'danger' : 'primary'} />
          )
        }
        title={title}
        message={message}
      />
      <View style={tw`mt-2 gap-2`}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
      </View>
    </>
  );
}
