import { FormikProvider } from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/artwork/Avatar';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { TextInput } from '../../components/controls/TextInput';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { confirmDiscard } from '../../components/posts/confirmDiscard';
import { PollEditor } from '../../components/posts/PollEditor';
import { QuotedPost } from '../../components/posts/QuotedPost';
import { InlineNotice } from '../../components/states/InlineNotice';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { AiNotice } from '../../components/text/AiNotice';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/routes';
import {
  deleteDraftFiles,
  EMPTY_POST_DRAFT,
  hasDraftContent,
  isAiPhoto,
} from '../../services/posts/postDraft';
import { usePostQuery } from '../../services/posts/postQueries';
import { useTheme } from '../../theme/ThemeProvider';
import { ComposerToolbar } from './ComposerToolbar';
import { DraftPhotoStrip } from './DraftPhotoStrip';
import { canPublishDraft } from './draftValidation';
import { useComposerForm } from './useComposerForm';

function QuotePreview({ postId }: { postId: string }): ReactNode {
  const { data: post, isError } = usePostQuery(postId);
  return (post || isError) && <QuotedPost post={post ?? null} />;
}

export function ComposerScreen({ route }: ScreenProps<'Composer'>): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();
  const account = useAccount();
  const form = useComposerForm(route.params ?? {});
  const { text, photos, poll, quotedPostId, aiGenerated } = form.values;
  const hasAttachment = photos.length > 0 || poll !== null || quotedPostId !== null;

  async function discardDraft(): Promise<void> {
    if (!(await confirmDiscard())) return;
    await form.setValues({ ...EMPTY_POST_DRAFT, quotedPostId });
    deleteDraftFiles(photos);
  }

  return (
    <Screen>
      <FormikProvider value={form}>
        <ScreenHeader title={t('posts.composer.title')} isModal>
          {hasDraftContent(form.values) && (
            <IconButton icon={Trash} variant="plain" label={t('common.discard')} onPress={discardDraft} />
          )}
          <Button
            isCompact
            label={t('posts.composer.submit')}
            isDisabled={!form.isValid || !canPublishDraft(form.values)}
            isBusy={form.isSubmitting}
            onPress={form.submitForm}
            style={tw`shrink`}
          />
        </ScreenHeader>
        <OfflineNotice message={t('posts.composer.offline')} />
        <ScrollContent>
          <View style={tw.style('flex-row gap-3 pt-2', !hasAttachment && 'grow')}>
            {!isLargeText && <Avatar name={account.displayName} imageUrl={account.avatarUrl} />}
            <TextInput
              multiline
              autoFocus
              // The input grows instead, so that iOS scrolls the screen to the caret.
              scrollEnabled={false}
              variant="reading"
              placeholder={t(poll ? 'posts.composer.pollPlaceholder' : 'posts.composer.placeholder')}
              value={text}
              onChangeText={form.handleChange('text')}
              style={tw`min-h-16 flex-1 pt-1.5`}
            />
          </View>
          <DraftPhotoStrip />
          {poll && (
            <PollEditor
              poll={poll}
              onChange={(newPoll) => form.setFieldValue('poll', newPoll)}
              onRemove={() => form.setFieldValue('poll', null)}
            />
          )}
          {quotedPostId !== null && <QuotePreview postId={quotedPostId} />}
          {(aiGenerated || photos.some(isAiPhoto)) && <AiNotice />}
        </ScrollContent>
        {form.errors.text !== undefined && (
          <View style={tw`px-4 py-2`}>
            <InlineNotice message={form.errors.text} />
          </View>
        )}
        <ComposerToolbar />
      </FormikProvider>
    </Screen>
  );
}
