import { STATUS_DURATIONS_HOURS, type StatusDurationHours } from '@saanjh/contracts/social/statuses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BUTTON_VARIANTS } from '../../components/controls/buttonVariants';
import { Touchable } from '../../components/controls/Touchable';
import { Text } from '../../components/text/Text';
import { useTheme } from '../../theme/ThemeProvider';

const HOURS_PER_DAY = 24;
const DURATION_GROUPS = [STATUS_DURATIONS_HOURS.slice(0, 3), STATUS_DURATIONS_HOURS.slice(3)];

interface DurationPickerProps {
  value: StatusDurationHours;
  onChange(hours: StatusDurationHours): void;
}

/** Narrower than `ChoiceChips`, so that the six durations share one row, or else wrap as two rows of three. */
export function DurationPicker({ value, onChange }: DurationPickerProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();

  function renderChip(hours: StatusDurationHours): ReactNode {
    const { classNames, contentColor } = BUTTON_VARIANTS[hours === value ? 'primary' : 'outlined'];
    return (
      <Touchable
        key={hours}
        role="radio"
        aria-checked={hours === value}
        onPress={() => onChange(hours)}
        style={tw`min-w-11 grow px-0.5 py-1`}
      >
        <View style={tw.style('min-h-9 items-center justify-center rounded-pill px-1.5', classNames)}>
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
        {DURATION_GROUPS.map((durations, index) => (
          <View key={index} style={tw`grow flex-row`}>
            {durations.map(renderChip)}
          </View>
        ))}
      </View>
    </View>
  );
}
