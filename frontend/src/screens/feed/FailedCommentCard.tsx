import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OutboxStatus } from '../../components/posts/OutboxStatus';
import { getPostExcerpt } from '../../components/posts/postExcerpt';
import { PostText } from '../../components/posts/PostText';
import { IconText } from '../../components/text/IconText';
import { COMMENT_OUTBOX_KIND, type PendingComment } from '../../services/posts/comments';
import { useTheme } from '../../theme/ThemeProvider';

/** Home shows a refused comment too, because its post may no longer open. */
export function FailedCommentCard({ item }: { item: PendingComment }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={tw`card mx-4 mb-3 gap-2.5 px-4 py-3.5`}>
      <IconText icon={MessageCircle} weight="semibold">
        {t('posts.home.commentFailed')}
      </IconText>
      <PostText text={getPostExcerpt(item.payload.text)} />
      <OutboxStatus kind={COMMENT_OUTBOX_KIND} item={item} />
    </View>
  );
}
