import type { Comment } from '@saanjh/contracts/posts/comments';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { AuthorHeader } from '../../components/posts/AuthorHeader';
import { PostText } from '../../components/posts/PostText';
import { useTheme } from '../../theme/ThemeProvider';

interface CommentLayoutProps extends Pick<Comment, 'author' | 'text' | 'createdAt'> {
  onOpenMenu?(): void;
  /** A status under the text. */
  children?: ReactNode;
}

export function CommentLayout({
  author,
  text,
  createdAt,
  onOpenMenu,
  children,
}: CommentLayoutProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={tw`border-t border-border py-3`}>
      <AuthorHeader author={author} createdAt={createdAt}>
        {onOpenMenu && (
          <IconButton
            icon={Ellipsis}
            variant="plain"
            label={t('common.moreOptions')}
            onPress={onOpenMenu}
            style={tw`-me-2 -mt-0.5`}
          />
        )}
      </AuthorHeader>
      <View style={tw.style('gap-2', !isLargeText && 'ms-0.5 ps-12')}>
        <PostText text={text} />
        {children}
      </View>
    </View>
  );
}
