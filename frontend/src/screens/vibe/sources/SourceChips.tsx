import type { Source } from '@saanjh/contracts/vibe/sources';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HorizontalList } from '../../../components/layout/HorizontalList';
import { Text } from '../../../components/text/Text';
import { getSourceTitle } from '../../../services/vibe/sources';
import { useTheme } from '../../../theme/ThemeProvider';
import { SourceLink } from './SourceLink';
import { SourceNumber } from './SourceNumber';

export const SourceChips = memo(function SourceChips({ sources }: { sources: Source[] }): ReactNode {
  const { tw } = useTheme();
  // The title of a journal source is a date, which changes with the language.
  useTranslation();
  if (sources.length === 0) return null;

  return (
    <HorizontalList>
      {sources.map((source) => (
        <SourceLink key={source.index} source={source} style={tw`min-h-11 justify-center`}>
          <View
            style={tw`outlined min-h-9 max-w-60 flex-row items-center gap-1.5 rounded-pill bg-surface pe-3 ps-2`}
          >
            <SourceNumber index={source.index} />
            <Text variant="secondary" weight="semibold" numberOfLines={1} maxScale={1.5} style={tw`shrink`}>
              {getSourceTitle(source)}
            </Text>
          </View>
        </SourceLink>
      ))}
    </HorizontalList>
  );
});
