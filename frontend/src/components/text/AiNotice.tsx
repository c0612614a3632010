import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, type TextProps } from './Text';

/** The review notice that every AI output carries. */
export function AiNotice(props: Pick<TextProps, 'align' | 'style'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="textSecondary" maxScale={1.4} {...props}>
      {t('common.aiNotice')}
    </Text>
  );
}
