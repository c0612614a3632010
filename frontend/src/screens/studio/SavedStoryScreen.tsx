import { useMutation } from '@tanstack/react-query';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { formatDate } from '../../i18n/dates';
import type { ScreenProps } from '../../navigation/routes';
import { deleteStory } from '../../services/studio/stories';
import { askConfirmation, showMenu } from '../../store/dialogs';
import { showReportSheet } from '../../store/reportSheet';
import { ShareStoryButton, StoryActionBar } from './StoryActionBar';
import { StoryPage } from './StoryPage';

export function SavedStoryScreen({ navigation, route }: ScreenProps<'SavedStory'>): ReactNode {
  const { t } = useTranslation();
  const { id, prompt, text, createdAt } = route.params.story;
  const deletionMutation = useMutation({ mutationFn: deleteStory });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      icon: Trash,
      title: t('studio.story.deleteTitle'),
      message: t('studio.story.lossMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletionMutation.mutate(id, { onSuccess: () => navigation.goBack() });
  }

  function showOptions(): void {
    showMenu({
      items: [
        {
          icon: Flag,
          label: t('common.report'),
          onSelect: () => showReportSheet({ targetType: 'story', targetId: id }),
        },
        { icon: Trash, label: t('common.delete'), isDestructive: true, onSelect: confirmDeletion },
      ],
    });
  }

  return (
    <Screen>
      <ScreenHeader title={formatDate(createdAt)}>
        <IconButton
          icon={Ellipsis}
          label={t('common.moreOptions')}
          isDisabled={deletionMutation.isPending}
          onPress={showOptions}
        />
      </ScreenHeader>
      <StoryPage prompt={prompt} text={text} />
      <StoryActionBar>
        <ShareStoryButton text={text} />
      </StoryActionBar>
    </Screen>
  );
}
