import Clock3 from 'lucide-react-native/icons/clock-3';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorCodeMessage } from '../../i18n/errorMessages';
import { copyText } from '../../services/clipboard';
import { discardItem, retryItem } from '../../services/outbox/outbox';
import type { OutboxItem, OutboxKind } from '../../services/outbox/outboxItem';
import { useIsOnline } from '../../store/deviceStatus';
import { useTheme } from '../../theme/ThemeProvider';
import { Button } from '../controls/Button';
import { InlineNotice } from '../states/InlineNotice';
import { IconText } from '../text/IconText';
import { confirmDiscard } from './confirmDiscard';

interface OutboxStatusProps<Payload> {
  kind: OutboxKind<Payload>;
  item: OutboxItem<Payload>;
  /** Offers Edit instead of Copy. */
  onEdit?(): void;
}

/** "Pending" on a queued post or comment; once the server has refused it, the reason and the ways to recover. */
export function OutboxStatus<Payload extends { text: string }>({
  kind,
  item,
  onEdit,
}: OutboxStatusProps<Payload>): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const isOffline = !useIsOnline();

  async function handleDiscard(): Promise<void> {
    if (await confirmDiscard()) discardItem(kind, item);
  }

  const discardButton = (
    <Button isCompact variant="plain" label={t('common.discard')} onPress={handleDiscard} />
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

  const canRetry = item.errorCode !== 'post_unavailable';
  const recoveryAction = onEdit
    ? { label: t('common.edit'), onPress: onEdit }
    : { label: t('common.copy'), onPress: () => copyText(item.payload.text) };
  return (
    <InlineNotice message={getErrorCodeMessage(item.errorCode)}>
      {discardButton}
      <Button isCompact variant={canRetry ? 'plain' : 'outlined'} {...recoveryAction} />
      {canRetry && (
        <Button isCompact variant="outlined" label={t('common.retry')} onPress={() => retryItem(item)} />
      )}
    </InlineNotice>
  );
}
