import {
  MAX_POLL_DURATION_DAYS,
  MAX_POLL_OPTION_COUNT,
  MAX_POLL_OPTION_LENGTH,
  MIN_POLL_OPTION_COUNT,
  type NewPoll,
} from '@saanjh/contracts/posts/posts';
import ChartBarBig from 'lucide-react-native/icons/chart-bar-big';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../artwork/Icon';
import { Button } from '../controls/Button';
import { ChoiceChips } from '../controls/ChoiceChips';
import { FormInput } from '../controls/FormInput';
import { IconButton } from '../controls/IconButton';
import { Text } from '../text/Text';
import { getLengthError } from './lengthError';

const INPUT_LABEL_HEIGHT = 30;
const DURATIONS_IN_DAYS = Array.from({ length: MAX_POLL_DURATION_DAYS }, (_, index) => index + 1);

interface PollEditorProps {
  poll: NewPoll;
  onChange(poll: NewPoll): void;
  onRemove?(): void;
}

export function PollEditor({
  poll: { options, durationDays },
  onChange,
  onRemove,
}: PollEditorProps): ReactNode {
  const { tw, fontScale } = useTheme();
  const { t } = useTranslation();
  const setOptions = (newOptions: string[]): void => onChange({ options: newOptions, durationDays });

  function getOptionError(index: number): string | undefined {
    const trimmedOptions = options.map((option) => option.trim());
    const option = trimmedOptions[index];
    if (!option) return undefined;
    if (trimmedOptions.indexOf(option) < index) return t('posts.composer.duplicateOption');
    return getLengthError(option, MAX_POLL_OPTION_LENGTH);
  }

  return (
    <View style={tw`card gap-3 px-4 pb-3 pt-1.5`}>
      <View style={tw`-mb-2 min-h-11 flex-row items-center gap-2`}>
        <Icon icon={ChartBarBig} color="primary" />
        <Text role="heading" variant="section" style={tw`flex-1`}>
          {t('posts.composer.poll')}
        </Text>
        {onRemove && (
          <IconButton
            icon={X}
            variant="plain"
            label={t('posts.composer.removePoll')}
            onPress={onRemove}
            style={tw`-me-3`}
          />
        )}
      </View>
      {options.map((option, index) => (
        <View key={index} style={tw`flex-row items-start`}>
          <View style={tw`flex-1`}>
            <FormInput
              label={t('posts.composer.option', { number: index + 1 })}
              value={option}
              onChangeText={(text) =>
                setOptions(options.map((value, otherIndex) => (otherIndex === index ? text : value)))
              }
              error={getOptionError(index)}
              maxGraphemeCount={MAX_POLL_OPTION_LENGTH}
            />
          </View>
          {options.length > MIN_POLL_OPTION_COUNT && (
            <IconButton
              icon={CircleMinus}
              variant="plain"
              label={t('posts.composer.removeOption', { number: index + 1 })}
              onPress={() => setOptions(options.filter((_, otherIndex) => otherIndex !== index))}
              style={[tw`-me-3`, { marginTop: INPUT_LABEL_HEIGHT * fontScale }]}
            />
          )}
        </View>
      ))}
      {options.length < MAX_POLL_OPTION_COUNT && (
        <Button
          isCompact
          icon={Plus}
          variant="subtle"
          label={t('posts.composer.addOption')}
          onPress={() => setOptions([...options, ''])}
          style={tw`self-start`}
        />
      )}
      <View style={tw`gap-1`}>
        <Text weight="semibold">{t('posts.composer.duration')}</Text>
        <ChoiceChips
          label={t('posts.composer.duration')}
          options={DURATIONS_IN_DAYS.map((count) => ({
            value: count,
            label: t('posts.composer.days', { count }),
          }))}
          value={durationDays}
          onChange={(value) => onChange({ options, durationDays: value })}
        />
      </View>
    </View>
  );
}
