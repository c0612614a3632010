import type { Status } from '@saanjh/contracts/social/statuses';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { StatusBackdrop, StatusText } from './StatusContent';

const HOLD_DELAY_MS = 200;

interface StatusCanvasProps {
  status: Status;
  onLoadEnd(): void;
  onPrevious(): void;
  onNext(): void;
  onHoldChange(isHeld: boolean): void;
}

/** A tap on the first third goes back, a tap elsewhere goes forward, and a hold pauses. */
export function StatusCanvas({
  status,
  onLoadEnd,
  onPrevious,
  onNext,
  onHoldChange,
}: StatusCanvasProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const [canvasHeight, setCanvasHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const holdProps = {
    delayLongPress: HOLD_DELAY_MS,
    onLongPress: () => onHoldChange(true),
    onPressOut: () => onHoldChange(false),
  };
  return (
    <View style={tw`flex-1 overflow-hidden rounded-card`}>
      <StatusBackdrop status={status} onLoadEnd={onLoadEnd} />
      {/* Scrolls only for text that overflows, because scrolling takes the drag that closes the viewer. */}
      <ScrollView
        scrollEnabled={Math.floor(contentHeight) > Math.ceil(canvasHeight)}
        onLayout={({ nativeEvent }) => setCanvasHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerStyle={tw`grow`}
      >
        <StatusText status={status} />
        <View style={tw`absolute inset-0 flex-row`}>
          <Pressable
            {...holdProps}
            role="button"
            aria-label={t('media.previous')}
            onPress={onPrevious}
            style={tw`w-1/3`}
          />
          <Pressable
            {...holdProps}
            role="button"
            aria-label={t('media.next')}
            onPress={onNext}
            style={tw`flex-1`}
          />
        </View>
      </ScrollView>
    </View>
  );
}
