import { useNavigation } from '@react-navigation/native';
import type { Story } from '@saanjh/contracts/studio/stories';
import { parseStoryText } from '@saanjh/contracts/studio/storyText';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { Skeleton, SkeletonShape } from '../../components/states/Skeleton';
import { MemberText } from '../../components/text/MemberText';
import { Text } from '../../components/text/Text';
import { formatRelativeDay } from '../../i18n/dates';
import type { ScreenProps } from '../../navigation/routes';
import { useSavedStoriesQuery } from '../../services/studio/stories';
import { useTheme } from '../../theme/ThemeProvider';
import { StoryArtwork } from './StoryArtwork';

function StoryCard({ story }: { story: Story }): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, paragraphs } = parseStoryText(story.text);
  const { tradition } = story.prompt;
  return (
    <Touchable
      onPress={() => navigation.navigate('SavedStory', { story })}
      style={tw.style('card mb-3 gap-3.5 p-3', !isLargeText && 'flex-row')}
    >
      <View style={tw`min-h-26 min-w-24 overflow-hidden rounded-tile`}>
        <StoryArtwork sceneName={tradition} />
      </View>
      <View style={tw`shrink grow justify-center gap-1`}>
        <View style={tw`flex-row flex-wrap justify-between gap-x-2`}>
          <Text variant="caption" weight="semibold" color="primary">
            {t(`studio.traditions.${tradition ?? 'custom'}`)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatRelativeDay(story.createdAt, 'short')}
          </Text>
        </View>
        {title !== '' && <MemberText variant="subheadline" numberOfLines={2} text={title} />}
        <MemberText variant="secondary" color="textSecondary" numberOfLines={2} text={paragraphs[0] ?? ''} />
      </View>
    </Touchable>
  );
}

function LibrarySkeleton(): ReactNode {
  const { tw } = useTheme();
  return (
    <Skeleton style={tw`gap-3`}>
      {['w-4/5', 'w-3/5', 'w-2/3'].map((titleWidth) => (
        <View key={titleWidth} style={tw`card flex-row items-center gap-3.5 p-3`}>
          <SkeletonShape style={tw`h-26 w-24`} />
          <View style={tw`flex-1 gap-3`}>
            <SkeletonShape style={tw`h-2.5 w-1/3`} />
            <SkeletonShape style={tw.style('h-4', titleWidth)} />
            <SkeletonShape />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

export function StoryLibraryScreen({ navigation }: ScreenProps<'StoryLibrary'>): ReactNode {
  const { t } = useTranslation();
  const storiesQuery = useSavedStoriesQuery();
  return (
    <Screen>
      <ScreenHeader title={t('studio.library.title')} />
      <OfflineNotice />
      <PagedList
        query={storiesQuery}
        keyExtractor={(story) => story.id}
        renderItem={({ item }) => <StoryCard story={item} />}
        skeleton={<LibrarySkeleton />}
        emptyState={
          <EmptyState
            icon={LibraryBig}
            title={t('studio.library.emptyTitle')}
            message={t('studio.library.emptyMessage')}
            action={{
              label: t('studio.library.emptyAction'),
              onPress: () => navigation.popTo('StoryStudio'),
            }}
          />
        }
      />
    </Screen>
  );
}
