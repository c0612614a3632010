import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

interface AnnouncementProps {
  message: string;
  /** By default only a change of `message` is announced. */
  isAnnouncedOnMount?: boolean;
}

/** Makes VoiceOver read `message`, because iOS ignores `aria-live`. `Text` adds one by itself. */
export function Announcement({ message, isAnnouncedOnMount }: AnnouncementProps): null {
  const previousMessage = useRef(isAnnouncedOnMount ? '' : message);

  useEffect(() => {
    if (Platform.OS === 'ios' && message !== previousMessage.current)
      AccessibilityInfo.announceForAccessibility(message);
    previousMessage.current = message;
  }, [message]);

  return null;
}
