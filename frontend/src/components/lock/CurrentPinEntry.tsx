import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PinEntry, type PinEntryProps } from './PinEntry';
import { useRetryDelaySeconds } from './useRetryDelaySeconds';

const SECONDS_PER_MINUTE = 60;

interface CurrentPinEntryProps extends Pick<PinEntryProps, 'message' | 'banner' | 'extraKey' | 'footer'> {
  checkPin(pin: string): Promise<boolean>;
  onAccepted(pin: string): unknown;
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / SECONDS_PER_MINUTE)}:${String(seconds % SECONDS_PER_MINUTE).padStart(2, '0')}`;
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
        delaySeconds > 0 ? t('lock.retryDelay', { time: formatCountdown(delaySeconds) }) : undefined
      }
      onSubmit={submitPin}
    />
  );
}
