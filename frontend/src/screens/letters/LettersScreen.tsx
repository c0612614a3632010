import Mail from 'lucide-react-native/icons/mail';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/IconButton';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { Skeleton, SkeletonShape } from '../../components/states/Skeleton';
import type { ScreenProps } from '../../navigation/routes';
import { useScheduledLettersQuery } from '../../services/chat/letters';
import { useTheme } from '../../theme/ThemeProvider';
import { ScheduledLetterCard } from './ScheduledLetterCard';

export function LettersScreen({ navigation }: ScreenProps<'Letters'>): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const query = useScheduledLettersQuery();
  const writeAction = {
    icon: PenLine,
    label: t('chat.letters.write'),
    onPress: () => navigation.navigate('LetterEditor'),
  };

  return (
    <Screen>
      <ScreenHeader title={t('chat.letters.title')}>
        <IconButton {...writeAction} variant="primary" />
      </ScreenHeader>
      <OfflineNotice />
      <PagedList
        query={query}
        keyExtractor={(letter) => letter.id}
        renderItem={({ item }) => <ScheduledLetterCard letter={item} />}
        skeleton={
          <Skeleton style={tw`gap-3`}>
            <SkeletonShape style={tw`h-44 rounded-card`} />
            <SkeletonShape style={tw`h-44 rounded-card`} />
          </Skeleton>
        }
        emptyState={
          <EmptyState
            icon={Mail}
            title={t('chat.letters.emptyTitle')}
            message={t('chat.letters.emptyMessage')}
            action={writeAction}
          />
        }
      />
    </Screen>
  );
}
