import type { Post } from '@saanjh/contracts/posts/posts';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconText } from '../text/IconText';

/** Marks a post that an AI wrote. An AI photo carries its own label, so a post that starts with one needs no other. */
export function AiTextLabel({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  if (!post.aiGenerated || post.photos[0]?.aiGenerated) return null;
  return <IconText icon={Sparkles}>{t('common.aiGenerated')}</IconText>;
}
