import type { Source } from '@saanjh/contracts/vibe/sources';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable, type TouchableProps } from '../../../components/controls/Touchable';
import { getSourceTitle } from '../../../services/vibe/sources';
import { openSource } from './openSource';

/** Opens the original of `source`. */
export function SourceLink({ source, ...touchableProps }: TouchableProps & { source: Source }): ReactNode {
  const { t } = useTranslation();

  return (
    <Touchable
      role="link"
      aria-label={t('vibe.sources.linkLabel', { index: source.index, title: getSourceTitle(source) })}
      onPress={() => openSource(source)}
      {...touchableProps}
    />
  );
}
