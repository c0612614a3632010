import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { InlineNotice } from '../../components/states/InlineNotice';
import { getErrorCodeMessage } from '../../i18n/errorMessages';
import type { ScreenProps } from '../../navigation/routes';
import { createId } from '../../services/ids';
import { showMenu } from '../../store/dialogs';
import { useTheme } from '../../theme/ThemeProvider';
import { ShareStoryButton, StoryActionBar } from './StoryActionBar';
import { StoryFailure } from './StoryFailure';
import { StoryPage } from './StoryPage';
import { useNewStory, type NewStoryOptions, type NewStoryState } from './useNewStory';

function StoryActions({ story }: { story: NewStoryState }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buttonStyle = tw`min-w-1/3 grow`;
  if (story.isWriting)
    return (
      <Button
        variant="secondary"
        icon={CircleStop}
        label={t('studio.story.stop')}
        onPress={story.text === '' ? navigation.goBack : story.stopWriting}
        style={buttonStyle}
      />
    );
  return (
    <>
      <ShareStoryButton text={story.text} />
      {story.isSaved ? (
        <Button
          variant="subtle"
          icon={BookmarkCheck}
          label={t('studio.library.title')}
          onPress={() => navigation.navigate('StoryLibrary')}
          style={buttonStyle}
        />
      ) : (
        <Button
          icon={Bookmark}
          label={t('common.save')}
          isBusy={story.isSaving}
          onPress={story.saveToLibrary}
          style={buttonStyle}
        />
      )}
    </>
  );
}

function StoryAttempt(options: NewStoryOptions): ReactNode {
  const { t } = useTranslation();
  const story = useNewStory(options);
  const { text, isWriting, errorCode } = story;
  const errorNotice = errorCode && (
    <InlineNotice message={getErrorCodeMessage(errorCode)}>
      <Button isCompact variant="outlined" label={t('common.retry')} onPress={story.restartStory} />
    </InlineNotice>
  );

  function showOptions(): void {
    showMenu({
      items: [
        { icon: RefreshCw, label: t('studio.story.writeAgain'), onSelect: story.restartStory },
        { icon: Flag, label: t('common.report'), onSelect: story.reportStory },
      ],
    });
  }

  return (
    <>
      <ScreenHeader title={t('studio.title')}>
        {text !== '' && !isWriting && (
          <IconButton icon={Ellipsis} label={t('common.moreOptions')} onPress={showOptions} />
        )}
      </ScreenHeader>
      {errorCode && text === '' ? (
        <StoryFailure errorCode={errorCode} onRetry={story.restartStory} />
      ) : (
        <>
          <StoryPage prompt={options.prompt} text={text} isWriting={isWriting} errorNotice={errorNotice} />
          <StoryActionBar>
            <StoryActions story={story} />
          </StoryActionBar>
        </>
      )}
    </>
  );
}

export function NewStoryScreen({ route }: ScreenProps<'NewStory'>): ReactNode {
  const [storyId, setStoryId] = useState(createId);
  return (
    <Screen>
      <StoryAttempt
        key={storyId}
        storyId={storyId}
        prompt={route.params.prompt}
        onRestart={() => setStoryId(createId())}
      />
    </Screen>
  );
}
