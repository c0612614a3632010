import { SECOND_MS } from '@saanjh/contracts/durations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../i18n/dates';
import { PinEntry, type PinEntryProps } from './PinEntry';
import { useRetryDelaySeconds } from './useRetryDelaySeconds';

interface CurrentPinEntryProps extends Pick<PinEntryProps, 'message' | 'banner' | 'extraKey' | 'footer'> {
  checkPin(pin: string): Promise<boolean>;
  onAccepted(pin: string): unknown;
}

/** Asks for the current PIN, and shows the retry delay after too many wrong ones. */
export function CurrentPinEntry({ checkPin, onAccepted, ...entryProps }: CurrentPinEntryProps): ReactNode {
  const { t } = useTranslation();
  const delaySeconds = useRetryDelaySeconds();

  async function submitPin(pin: string): Promise<string | null> {
    if (!(await checkPin(pin))) return t('errors.pin_rejected');
    await onAccepted(pin);
    return null;
  }

  return (
    <PinEntry
      {...entryProps}
      title={t('lock.enterPin')}
      blockingMessage={
        delaySeconds > 0
          ? t('lock.retryDelay', { time: formatDuration(delaySeconds * SECOND_MS) })
          : undefined
      }
      onSubmit={submitPin}
    />
  );
}
