import Clock3 from 'lucide-react-native/icons/clock-3';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorCodeMessage } from '../../i18n/errorMessages';
import { copyText } from '../../services/clipboard';
import { discardItem, retryItem } from '../../services/outbox/outbox';
import type { OutboxItem, OutboxKind } from '../../services/outbox/outboxItem';
import { useIsOnline } from '../../store/deviceStatus';
import { askConfirmation } from '../../store/dialogs';
import { useTheme } from '../../theme/ThemeProvider';
import { Button } from '../controls/Button';
import { InlineNotice } from '../states/InlineNotice';
import { IconText } from '../text/IconText';

interface OutboxStatusProps<Payload> {
  kind: OutboxKind<Payload>;
  item: OutboxItem<Payload>;
}

/** "Pending" on a queued post or comment; once the server has refused it, the reason with Retry, Copy and Discard. */
export function OutboxStatus<Payload extends { text: string }>({
  kind,
  item,
}: OutboxStatusProps<Payload>): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const isOffline = !useIsOnline();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await askConfirmation({
      icon: Trash2,
      title: t('posts.composer.discardTitle'),
      message: t('posts.composer.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) discardItem(kind, item);
  }

  const discardButton = (
    <Button isCompact variant="plain" label={t('common.discard')} onPress={confirmDiscard} />
  );

  if (item.errorCode === null) {
    return (
      <View style={tw`flex-row flex-wrap items-center justify-between`}>
        <IconText icon={Clock3} weight="semibold">
          {t('common.pending')}
        </IconText>
        {/* While online, the request may already have reached the server. */}
        {isOffline && <View style={tw`-my-3 -me-3.5`}>{discardButton}</View>}
      </View>
    );
  }
  return (
    <InlineNotice message={getErrorCodeMessage(item.errorCode)}>
      {discardButton}
      {item.payload.text !== '' && (
        <Button
          isCompact
          variant="plain"
          label={t('common.copy')}
          onPress={() => copyText(item.payload.text)}
        />
      )}
      <Button isCompact variant="outlined" label={t('common.retry')} onPress={() => retryItem(item)} />
    </InlineNotice>
  );
}
