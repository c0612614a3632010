import { STATUS_DURATIONS_HOURS, type StatusDurationHours } from '@saanjh/contracts/social/statuses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BUTTON_VARIANTS } from '../../components/controls/buttonVariants';
import { Touchable } from '../../components/controls/Touchable';
import { Text } from '../../components/text/Text';
import { useTheme } from '../../theme/ThemeProvider';

const HOURS_PER_DAY = 24;

interface DurationPickerProps {
  value: StatusDurationHours;
  onChange(hours: StatusDurationHours): void;
}

/** Narrower than `ChoiceChips`, so that all six durations share one row. */
export function DurationPicker({ value, onChange }: DurationPickerProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();

  function renderChip(hours: StatusDurationHours): ReactNode {
    const { classNames, contentColor } = BUTTON_VARIANTS[hours === value ? 'primary' : 'outlined'];
    return (
      <Touchable
        key={hours}
        role="radio"
        aria-checked={hours === value}
        onPress={() => onChange(hours)}
        style={tw.style('grow px-0.5 py-1', isLargeText ? 'min-w-[30%]' : 'min-w-11')}
      >
        <View style={tw.style('min-h-9 items-center justify-center rounded-pill px-1', classNames)}>
          <Text variant="secondary" weight="semibold" color={contentColor} maxScale={1.5}>
            {hours > HOURS_PER_DAY
              ? t('social.status.days', { amount: hours / HOURS_PER_DAY })
              : t('social.status.hours', { amount: hours })}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={tw`gap-1`}>
      <Text weight="semibold">{t('social.status.duration')}</Text>
      <View role="radiogroup" aria-label={t('social.status.duration')} style={tw`-mx-0.5 flex-row flex-wrap`}>
        {STATUS_DURATIONS_HOURS.map(renderChip)}
      </View>
    </View>
  );
}
