import { useIsFocused } from '@react-navigation/native';
import type { Status } from '@saanjh/contracts/social/statuses';
import { useEffect, useState, type ReactNode } from 'react';
import { markStatusViewed } from '../../services/statuses/statusWrites';
import { useDeviceStatus } from '../../store/deviceStatus';
import { useDialogStore } from '../../store/dialogs';
import { useReportSheetStore } from '../../store/reportSheet';
import { HighlightSheet } from './HighlightSheet';
import { StatusCanvas } from './StatusCanvas';
import { StatusFooter } from './StatusFooter';
import { StatusHeader } from './StatusHeader';
import { StatusProgress } from './StatusProgress';
import type { StatusPlaylist } from './useStatusPlaylist';

const MIN_DURATION_MS = 5000;
const READING_MS_PER_CHARACTER = 45;

interface StatusPageProps extends StatusPlaylist {
  status: Status;
  /** The member pressed Pause, which lasts across statuses. */
  isPaused: boolean;
  onTogglePause(): void;
}

/** Another screen, a sheet or another app is in front. */
function useIsCovered(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useDeviceStatus(({ lifecycleState }) => lifecycleState === 'active');
  const { dialog } = useDialogStore();
  const { subject: reportSubject } = useReportSheetStore();
  return !isFocused || !isAppActive || dialog !== null || reportSubject !== null;
}

export function StatusPage({
  status,
  authorStatuses,
  showNext,
  showPrevious,
  isPaused,
  onTogglePause,
}: StatusPageProps): ReactNode {
  const [isLoading, setIsLoading] = useState(status.photo !== null);
  const [isHeld, setIsHeld] = useState(false);
  const [isEditingHighlight, setIsEditingHighlight] = useState(false);
  const isCovered = useIsCovered() || isEditingHighlight;

  useEffect(() => markStatusViewed(status), [status]);

  return (
    <>
      <StatusProgress
        segmentCount={authorStatuses.length}
        activeIndex={authorStatuses.indexOf(status)}
        durationMs={MIN_DURATION_MS + status.text.length * READING_MS_PER_CHARACTER}
        isPaused={isPaused || isHeld || isLoading || isCovered}
        onFinish={showNext}
      />
      <StatusHeader status={status} isPaused={isPaused || isHeld} onTogglePause={onTogglePause} />
      <StatusCanvas
        status={status}
        onLoadEnd={() => setIsLoading(false)}
        onPrevious={showPrevious}
        onNext={showNext}
        onHoldChange={setIsHeld}
      />
      <StatusFooter status={status} onEditHighlight={() => setIsEditingHighlight(true)} />
      {isEditingHighlight && <HighlightSheet status={status} onHidden={() => setIsEditingHighlight(false)} />}
    </>
  );
}
