import type { WeeklyRecap } from '@saanjh/contracts/journal/recaps';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Landscape } from '../../../components/artwork/Landscape';
import { MediaLabel } from '../../../components/text/MediaLabel';
import { useCoverUri } from '../../../services/journal/journalQueries';
import { FADE_DURATION_MS } from '../../../theme/motion';
import { useTheme } from '../../../theme/ThemeProvider';

interface RecapCoverProps {
  recap: WeeklyRecap;
  style: StyleProp<ViewStyle>;
  /** Positions the "AI-generated" label. */
  labelStyle: StyleProp<ViewStyle>;
}

/** The theme's landscape is the placeholder while the cover loads, and when there is none. */
export function RecapCover({ recap, style, labelStyle }: RecapCoverProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const uri = useCoverUri(recap);
  return (
    <View style={[tw`overflow-hidden`, style]}>
      <Landscape />
      {uri !== undefined && (
        <>
          <Image
            source={{ uri }}
            cachePolicy="none"
            recyclingKey={recap.coverKey}
            transition={FADE_DURATION_MS}
            style={tw`absolute inset-0`}
          />
          <MediaLabel label={t('common.aiGenerated')} style={labelStyle} />
        </>
      )}
    </View>
  );
}
