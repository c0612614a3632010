import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useLiveReplyStore } from '../../../services/journal/companionReplies';

/** Makes a screen reader read each reply for `localDate` once, when it is complete. */
export function useReplyAnnouncement(localDate: string): void {
  useEffect(
    () =>
      useLiveReplyStore.subscribe((replies, previousReplies) => {
        for (const [key, reply] of Object.entries(replies)) {
          const hasJustFinished = reply.status === 'done' && reply !== previousReplies[key];
          if (hasJustFinished && reply.localDate === localDate)
            AccessibilityInfo.announceForAccessibility(reply.text);
        }
      }),
    [localDate],
  );
}
