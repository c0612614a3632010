import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPlatform } from '../../platform/platformServices';
import { useFollowState, type FollowTarget } from '../../services/social/follows';
import { Button } from '../controls/Button';

export function FollowButton({ person }: { person: FollowTarget }): ReactNode {
  const { t } = useTranslation();
  const { isFollowing, toggleFollow } = useFollowState(person);
  const followLabel = t(person.isFollower ? 'social.followBack' : 'social.follow');

  function handlePress(): void {
    getPlatform().haptics.playHaptic('selection');
    toggleFollow();
  }

  return (
    <Button
      isCompact
      variant={isFollowing ? 'outlined' : 'primary'}
      label={isFollowing ? t('social.following') : followLabel}
      accessibilityHint={person.displayName}
      onPress={handlePress}
    />
  );
}
