import type { Post } from '@saanjh/contracts/posts/posts';
import ChartBarBig from 'lucide-react-native/icons/chart-bar-big';
import Heart from 'lucide-react-native/icons/heart';
import Images from 'lucide-react-native/icons/images';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/artwork/Avatar';
import { Icon } from '../../components/artwork/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { Photo } from '../../components/media/Photo';
import { AiTextLabel } from '../../components/posts/AiTextLabel';
import { getCroppedAspectRatio } from '../../components/posts/photoShape';
import { getPostExcerpt } from '../../components/posts/postExcerpt';
import { showPostMenu } from '../../components/posts/postMenus';
import { IconText } from '../../components/text/IconText';
import { MemberText } from '../../components/text/MemberText';
import { Text } from '../../components/text/Text';
import { formatNumber } from '../../i18n/numbers';
import { pushScreen } from '../../navigation/pushScreen';
import { useTheme } from '../../theme/ThemeProvider';

const MAX_LINE_COUNT = 6;

export const ForYouTile = memo(function ForYouTile({ post }: { post: Post }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { author, photos, poll } = post;
  const [photo] = photos;
  return (
    <Touchable
      onPress={() => pushScreen('PostDetail', { postId: post.id })}
      onLongPress={() => showPostMenu(post)}
      style={tw`card mx-1.5 mb-3 overflow-hidden`}
    >
      {photo ? (
        <Photo photo={photo} size="thumbnail" style={{ aspectRatio: getCroppedAspectRatio(photo) }} />
      ) : (
        <View style={tw.style('gap-2 p-3.5', poll ? 'bg-surfaceMuted' : 'bg-primarySubtle')}>
          <MemberText text={getPostExcerpt(post.text)} variant="subheadline" numberOfLines={MAX_LINE_COUNT} />
          {poll && (
            <IconText icon={ChartBarBig}>{t('posts.poll.votes', { count: poll.totalVoteCount })}</IconText>
          )}
          <AiTextLabel post={post} />
        </View>
      )}
      {photos.length > 1 && (
        <View style={tw`absolute end-2 top-2 rounded-pill bg-scrim p-1.5`}>
          <Icon icon={Images} size={14} color="onMedia" />
        </View>
      )}
      <View style={tw`flex-row items-center gap-1.5 px-2.5 py-2`}>
        <Avatar name={author.displayName} imageUrl={author.avatarUrl} size={24} />
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={tw`flex-1`}>
          {author.displayName}
        </Text>
        <Icon
          icon={Heart}
          size={14}
          color={post.isLiked ? 'primary' : 'textSecondary'}
          isFilled={post.isLiked}
        />
        {post.likeCount > 0 && (
          <Text variant="caption" color="textSecondary">
            {formatNumber(post.likeCount)}
          </Text>
        )}
      </View>
    </Touchable>
  );
});
