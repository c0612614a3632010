import type { Source } from '@saanjh/contracts/vibe/sources';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/artwork/Icon';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/text/Text';
import { getSourceOrigin, getSourceTitle } from '../../../services/vibe/sources';
import { useTheme } from '../../../theme/ThemeProvider';
import { openSource } from './openSource';
import { SourceLink } from './SourceLink';
import { SourceNumber } from './SourceNumber';

/** Each source with its whole title and where it is from. */
export function SourceListSheet({ sources, onHidden }: { sources: Source[]; onHidden(): void }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(true);

  function openOriginal(source: Source): void {
    setIsVisible(false);
    openSource(source);
  }

  return (
    <Sheet
      title={t('vibe.sources.title')}
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      onHidden={onHidden}
    >
      <View style={tw`card px-3.5`}>
        {sources.map((source, rowIndex) => (
          <SourceLink
            key={source.index}
            source={source}
            onPress={() => openOriginal(source)}
            style={tw.style('flex-row items-center gap-3 py-2.5', rowIndex > 0 && 'border-t border-border')}
          >
            <SourceNumber index={source.index} />
            <View style={tw`flex-1`}>
              <Text weight="semibold" numberOfLines={3}>
                {getSourceTitle(source)}
              </Text>
              <Text variant="secondary" color="textSecondary">
                {getSourceOrigin(source)}
              </Text>
            </View>
            <Icon icon={ChevronRight} size={18} color="textSecondary" isDirectional />
          </SourceLink>
        ))}
      </View>
    </Sheet>
  );
}
