import { useNavigation } from '@react-navigation/native';
import type { FormikProps } from 'formik';
import { t } from 'i18next';
import { useEffect, useEffectEvent, useState } from 'react';
import { confirmDraftReplacement } from '../../components/posts/confirmDraftReplacement';
import { useForm } from '../../hooks/useForm';
import type { ComposerParams } from '../../navigation/routes/posts';
import { getPlatform } from '../../platform/platformServices';
import {
  deleteDraftFiles,
  EMPTY_POST_DRAFT,
  getPostDraftName,
  hasDraftContent,
  postDraftSchema,
  type PostDraft,
} from '../../services/posts/postDraft';
import { enqueuePost } from '../../services/posts/postOutbox';
import { readDraft, saveDraft } from '../../services/storage/drafts';
import { showToast } from '../../store/toasts';
import { validateDraft } from './draftValidation';

/** The composer's form. Its values are saved on every change. */
export function useComposerForm({
  initialText = '',
  initialPhotos = [],
  aiGenerated = false,
  quotedPostId,
}: ComposerParams): FormikProps<PostDraft> {
  const navigation = useNavigation();
  const draftName = getPostDraftName(quotedPostId);
  const [savedDraft] = useState(() => readDraft(draftName, postDraftSchema) ?? EMPTY_POST_DRAFT);
  const requestedDraft: PostDraft = {
    text: initialText,
    photos: initialPhotos.map((source) => ({ source, altText: source.altText })),
    poll: null,
    quotedPostId: quotedPostId ?? null,
    aiGenerated,
  };

  const form = useForm({
    initialValues: hasDraftContent(savedDraft) ? savedDraft : requestedDraft,
    validate: validateDraft,
    onSubmit(draft) {
      enqueuePost(draft);
      saveDraft(draftName, undefined);
      getPlatform().haptics.playHaptic('success');
      navigation.goBack();
    },
  });

  const handleOpen = useEffectEvent(async () => {
    const hasTwoDrafts = hasDraftContent(savedDraft) && hasDraftContent(requestedDraft);
    if (!hasTwoDrafts || !(await confirmDraftReplacement())) return;
    deleteDraftFiles(savedDraft.photos);
    await form.setValues(requestedDraft);
  });

  const handleClose = useEffectEvent(() => {
    if (form.isSubmitting || !hasDraftContent(form.values)) return;
    const isUnedited = JSON.stringify(form.values) === JSON.stringify(requestedDraft);
    if (isUnedited) saveDraft(draftName, undefined);
    else showToast(t('posts.composer.draftSaved'));
  });

  useEffect(() => {
    void handleOpen();
    return navigation.addListener('beforeRemove', () => handleClose());
  }, [navigation]);

  useEffect(() => {
    // A keyboard can commit a correction as the screen closes, which must not save the posted draft again.
    if (form.isSubmitting) return;
    saveDraft(draftName, hasDraftContent(form.values) ? form.values : undefined);
  }, [form.values, form.isSubmitting, draftName]);

  return form;
}
