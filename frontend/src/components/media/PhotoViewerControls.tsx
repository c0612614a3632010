import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeProvider';
import { IconButton } from '../controls/IconButton';
import { MemberText } from '../text/MemberText';
import { Text } from '../text/Text';

interface PhotoViewerControlsProps {
  index: number;
  imageCount: number;
  altText?: string;
  onSelectIndex(index: number): void;
  onClose(): void;
}

export function PhotoViewerControls({
  index,
  imageCount,
  altText,
  onSelectIndex,
  onClose,
}: PhotoViewerControlsProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const pagingButtonProps = { variant: 'plain', color: 'onMedia', isDirectional: true } as const;
  return (
    <>
      <IconButton
        icon={X}
        label={t('common.close')}
        variant="overMedia"
        onPress={onClose}
        style={[tw`absolute start-3.5 mt-2`, { top }]}
      />
      {imageCount > 1 && (
        <View style={[tw`absolute end-3.5 mt-2 flex-row items-center rounded-pill bg-scrim`, { top }]}>
          <IconButton
            {...pagingButtonProps}
            icon={ChevronLeft}
            label={t('media.previous')}
            isDisabled={index === 0}
            onPress={() => onSelectIndex(index - 1)}
          />
          <Text
            weight="semibold"
            color="onMedia"
            maxScale={1.3}
            aria-live="polite"
          >{`${index + 1}/${imageCount}`}</Text>
          <IconButton
            {...pagingButtonProps}
            icon={ChevronRight}
            label={t('media.next')}
            isDisabled={index === imageCount - 1}
            onPress={() => onSelectIndex(index + 1)}
          />
        </View>
      )}
      {altText ? (
        <ScrollView style={[tw`absolute inset-x-4 mb-3 max-h-32 rounded-tile bg-scrim`, { bottom }]}>
          <MemberText text={altText} color="onMedia" align="center" style={tw`px-4 py-2.5`} />
        </ScrollView>
      ) : null}
    </>
  );
}
