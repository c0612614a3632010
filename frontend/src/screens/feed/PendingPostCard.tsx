import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AuthorHeader } from '../../components/posts/AuthorHeader';
import { DraftPhotoImage } from '../../components/posts/DraftPhotoImage';
import { OutboxStatus } from '../../components/posts/OutboxStatus';
import { getPostExcerpt } from '../../components/posts/postExcerpt';
import { PostText } from '../../components/posts/PostText';
import { QuotedPost } from '../../components/posts/QuotedPost';
import { MemberText } from '../../components/text/MemberText';
import { useAccount } from '../../hooks/useAccount';
import type { OutboxItem } from '../../services/outbox/outboxItem';
import { findCachedPost } from '../../services/posts/postCache';
import { getDraftPhotoId, type PostDraft } from '../../services/posts/postDraft';
import { POST_OUTBOX_KIND } from '../../services/posts/postOutbox';
import { useTheme } from '../../theme/ThemeProvider';
import { useFailedPostEditing } from './useFailedPostEditing';

export function PendingPostCard({ item }: { item: OutboxItem<PostDraft> }): ReactNode {
  const { tw } = useTheme();
  const account = useAccount();
  const editFailedPost = useFailedPostEditing(item);
  const { text, photos, poll, quotedPostId } = item.payload;
  const quotedPost = quotedPostId ? findCachedPost(quotedPostId) : undefined;
  return (
    <View style={tw`card mx-4 mb-3 gap-2.5 px-4 py-3.5`}>
      <View style={tw`gap-1`}>
        <AuthorHeader author={account} createdAt={item.createdAt} />
        {text !== '' && <PostText text={getPostExcerpt(text)} />}
      </View>
      {photos.length > 0 && (
        <View style={tw`flex-row flex-wrap gap-1.5`}>
          {photos.map((photo) => (
            <DraftPhotoImage key={getDraftPhotoId(photo)} photo={photo} style={tw`h-18 w-18`} />
          ))}
        </View>
      )}
      {poll?.options.map((option) => (
        <MemberText
          key={option}
          text={option}
          weight="semibold"
          style={tw`outlined rounded-tile px-3.5 py-2.5`}
        />
      ))}
      {quotedPost && <QuotedPost post={quotedPost} />}
      <OutboxStatus kind={POST_OUTBOX_KIND} item={item} onEdit={editFailedPost} />
    </View>
  );
}
