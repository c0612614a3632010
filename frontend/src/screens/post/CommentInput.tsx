import { MAX_COMMENT_LENGTH } from '@saanjh/contracts/posts/comments';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ComposerBar } from '../../components/controls/ComposerBar';
import type { TextInputProps } from '../../components/controls/TextInput';
import { useTextDraft } from '../../hooks/useDraft';
import { enqueueComment } from '../../services/posts/comments';

export function CommentInput({
  postId,
  ...inputProps
}: { postId: string } & Pick<TextInputProps, 'ref' | 'autoFocus'>): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useTextDraft(`comment/${postId}`);

  function sendComment(trimmedText: string): void {
    enqueueComment(postId, trimmedText);
    setText('');
    Keyboard.dismiss();
  }

  return (
    <ComposerBar
      value={text}
      onChangeText={setText}
      placeholder={t('posts.detail.placeholder')}
      maxGraphemeCount={MAX_COMMENT_LENGTH}
      onSend={sendComment}
      {...inputProps}
    />
  );
}
