import {
  MAX_POLL_DURATION_DAYS,
  MAX_POLL_OPTION_COUNT,
  MAX_POLL_OPTION_LENGTH,
  MIN_POLL_OPTION_COUNT,
  type NewPoll,
} from '@saanjh/contracts/posts/posts';
import { useFormikContext } from 'formik';
import ChartBarBig from 'lucide-react-native/icons/chart-bar-big';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/artwork/Icon';
import { Button } from '../../components/controls/Button';
import { ChoiceChips } from '../../components/controls/ChoiceChips';
import { FormInput } from '../../components/controls/FormInput';
import { IconButton } from '../../components/controls/IconButton';
import { Text } from '../../components/text/Text';
import type { PostDraft } from '../../services/posts/postDraft';
import { useTheme } from '../../theme/ThemeProvider';
import { getPollOptionError } from './draftValidation';

const DURATIONS_IN_DAYS = Array.from({ length: MAX_POLL_DURATION_DAYS }, (_, index) => index + 1);

export function PollEditor({ poll: { options, durationDays } }: { poll: NewPoll }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { setFieldValue } = useFormikContext<PostDraft>();
  return (
    <View style={tw`card gap-3 px-4 pb-3 pt-1.5`}>
      <View style={tw`-mb-2 flex-row items-center gap-2`}>
        <Icon icon={ChartBarBig} color="primary" />
        <Text role="heading" variant="section" style={tw`flex-1`}>
          {t('posts.composer.poll')}
        </Text>
        <IconButton
          icon={Trash2}
          variant="plain"
          label={t('posts.composer.removePoll')}
          onPress={() => setFieldValue('poll', null)}
          style={tw`-me-3`}
        />
      </View>
      {options.map((option, index) => (
        <View key={index} style={tw`flex-row items-start`}>
          <View style={tw`flex-1`}>
            <FormInput
              label={t('posts.composer.option', { number: index + 1 })}
              value={option}
              onChangeText={(text) => setFieldValue(`poll.options.${index}`, text)}
              error={getPollOptionError(options, index)}
              maxGraphemeCount={MAX_POLL_OPTION_LENGTH}
            />
          </View>
          {options.length > MIN_POLL_OPTION_COUNT && (
            <IconButton
              icon={X}
              variant="plain"
              label={t('posts.composer.removeOption', { number: index + 1 })}
              onPress={() =>
                setFieldValue(
                  'poll.options',
                  options.filter((_, otherIndex) => otherIndex !== index),
                )
              }
              style={tw`-me-3 mt-7.5`}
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
          onPress={() => setFieldValue('poll.options', [...options, ''])}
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
          onChange={(value) => setFieldValue('poll.durationDays', value)}
        />
      </View>
    </View>
  );
}
