import type { NewStory, StoryPrompt } from '@saanjh/contracts/studio/stories';
import { parseStoryText } from '@saanjh/contracts/studio/storyText';
import Flower from 'lucide-react-native/icons/flower';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssistantIndicator } from '../../components/artwork/AssistantIndicator';
import { Icon } from '../../components/artwork/Icon';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Skeleton, SkeletonShape } from '../../components/states/Skeleton';
import { AiNotice } from '../../components/text/AiNotice';
import { MediaLabel } from '../../components/text/MediaLabel';
import { MemberText } from '../../components/text/MemberText';
import { Text } from '../../components/text/Text';
import { useTheme } from '../../theme/ThemeProvider';
import { StoryArtwork } from './StoryArtwork';

// The parts of the page are memoised, so that a new token renders only the last paragraph.
const Paragraph = memo(function Paragraph({ text }: { text: string }): ReactNode {
  return <MemberText selectable variant="reading" text={text} />;
});

function Divider(): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center justify-center gap-3`}>
      <View style={tw`h-px w-14 bg-border`} />
      <Icon icon={Flower} size={16} color="primary" />
      <View style={tw`h-px w-14 bg-border`} />
    </View>
  );
}

const WritingIndicator = memo(function WritingIndicator(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={tw`gap-4`}>
      <View style={tw`flex-row items-center gap-2.5`}>
        <AssistantIndicator size={22} isWorking />
        <Text color="textSecondary" style={tw`shrink`}>
          {t('studio.story.writing')}
        </Text>
      </View>
      <Skeleton style={tw`gap-3.5`}>
        <SkeletonShape />
        <SkeletonShape />
        <SkeletonShape style={tw`w-3/5`} />
      </Skeleton>
    </View>
  );
});

const StoryHeading = memo(function StoryHeading({
  tradition,
  title,
}: Pick<StoryPrompt, 'tradition'> & { title: string }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <>
      <View style={tw`aspect-video w-full overflow-hidden rounded-card`}>
        <StoryArtwork sceneName={tradition} />
        <MediaLabel label={t('studio.story.label')} style={tw`bottom-2.5 start-2.5`} />
      </View>
      <View style={tw`gap-1.5 px-2`}>
        <Text variant="secondary" weight="semibold" color="primary" align="center" maxScale={1.4}>
          {t(`studio.traditions.${tradition ?? 'custom'}`)}
        </Text>
        {title !== '' && (
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
        )}
      </View>
      <Divider />
    </>
  );
});

interface StoryPageProps extends NewStory {
  isWriting?: boolean;
  /** Replaces the closing divider of a story that failed midway. */
  errorNotice?: ReactNode;
}

export function StoryPage({ prompt, text, isWriting, errorNotice }: StoryPageProps): ReactNode {
  const { tw } = useTheme();
  const { title, paragraphs } = parseStoryText(text);
  return (
    <ScrollContent contentContainerStyle={tw`gap-5`}>
      <StoryHeading tradition={prompt.tradition} title={title} />
      <View style={tw`gap-4 px-2`}>
        {paragraphs.map((paragraph, index) => (
          <Paragraph key={index} text={paragraph} />
        ))}
        {isWriting ? <WritingIndicator /> : (errorNotice ?? <Divider />)}
      </View>
      <AiNotice align="center" />
    </ScrollContent>
  );
}
