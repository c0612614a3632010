import type { UserSummary } from '@saanjh/contracts/account/users';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { unblockUser } from '../../services/social/blocks';

export function UnblockButton({ user }: { user: UserSummary }): ReactNode {
  const { t } = useTranslation();
  const unblockMutation = useMutation({ mutationFn: unblockUser });
  return (
    <Button
      isCompact
      variant="outlined"
      label={t('social.block.unblock')}
      accessibilityHint={user.displayName}
      isBusy={unblockMutation.isPending}
      onPress={() => unblockMutation.mutate(user.id)}
    />
  );
}
