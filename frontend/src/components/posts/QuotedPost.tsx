import type { Post } from '@saanjh/contracts/posts/posts';
import ChartBarBig from 'lucide-react-native/icons/chart-bar-big';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatHandle } from '../../i18n/scripts';
import { pushScreen } from '../../navigation/pushScreen';
import { isPostRemoved } from '../../services/posts/postUpdates';
import { useTheme } from '../../theme/ThemeProvider';
import { Avatar } from '../artwork/Avatar';
import { Touchable } from '../controls/Touchable';
import { Photo } from '../media/Photo';
import { IconText } from '../text/IconText';
import { MemberText } from '../text/MemberText';
import { Text } from '../text/Text';
import { AiTextLabel } from './AiTextLabel';

const MAX_LINE_COUNT = 4;

/** The original inside a quote. `post` is null when the viewer cannot see it. */
export function QuotedPost({ post }: { post: Post | null }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();

  if (!post || isPostRemoved(post)) {
    return (
      <IconText icon={EyeOff} style={tw`rounded-tile bg-surfaceMuted p-3.5`}>
        {t('posts.unavailable')}
      </IconText>
    );
  }

  const {
    author,
    text,
    photos: [photo],
  } = post;
  return (
    <Touchable
      onPress={() => pushScreen('PostDetail', { postId: post.id })}
      style={tw`outlined overflow-hidden rounded-tile bg-surface`}
    >
      <View style={tw`gap-1.5 p-3`}>
        <View style={tw`flex-row flex-wrap items-center gap-x-1.5`}>
          <Avatar name={author.displayName} imageUrl={author.avatarUrl} size={24} />
          <Text variant="secondary" weight="semibold" style={tw`shrink`}>
            {author.displayName}
          </Text>
          <Text variant="secondary" color="textSecondary" style={tw`shrink`}>
            {formatHandle(author.handle)}
          </Text>
        </View>
        {text !== '' && <MemberText text={text} numberOfLines={MAX_LINE_COUNT} />}
        {post.poll && <IconText icon={ChartBarBig}>{t('posts.composer.poll')}</IconText>}
        <AiTextLabel post={post} />
      </View>
      {photo && <Photo photo={photo} size="thumbnail" style={tw`h-36 w-full`} />}
    </Touchable>
  );
}
