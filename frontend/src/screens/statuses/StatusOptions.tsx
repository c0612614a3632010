import { MAX_HIGHLIGHT_TITLE_LENGTH, STATUS_DURATIONS_HOURS } from '@saanjh/contracts/social/statuses';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceChips } from '../../components/controls/ChoiceChips';
import { FormInput } from '../../components/controls/FormInput';
import { ListGroup } from '../../components/layout/ListGroup';
import { SwitchRow } from '../../components/layout/SwitchRow';
import { IconText } from '../../components/text/IconText';
import { Text } from '../../components/text/Text';
import { useTheme } from '../../theme/ThemeProvider';
import type { StatusDraftProps } from './useStatusDraft';

const HOURS_PER_DAY = 24;

export function StatusOptions({ draft, updateDraft }: StatusDraftProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const durationOptions = STATUS_DURATIONS_HOURS.map((hours) => ({
    value: hours,
    label:
      hours > HOURS_PER_DAY
        ? t('social.status.days', { amount: hours / HOURS_PER_DAY })
        : t('social.status.hours', { amount: hours }),
  }));
  return (
    <>
      <View style={tw`gap-1`}>
        <Text weight="semibold">{t('social.status.duration')}</Text>
        <ChoiceChips
          label={t('social.status.duration')}
          options={durationOptions}
          value={draft.durationHours}
          onChange={(durationHours) => updateDraft({ durationHours })}
        />
      </View>
      <ListGroup>
        <SwitchRow
          icon={Star}
          title={t('social.highlight.save')}
          subtitle={t('social.highlight.saveHint')}
          isOn={draft.highlighted}
          onChange={(highlighted) => updateDraft({ highlighted })}
        />
      </ListGroup>
      {draft.highlighted ? (
        <FormInput
          label={t('social.highlight.title')}
          maxGraphemeCount={MAX_HIGHLIGHT_TITLE_LENGTH}
          value={draft.highlightTitle}
          onChangeText={(highlightTitle) => updateDraft({ highlightTitle })}
        />
      ) : (
        <IconText icon={Users} style={tw`justify-center`}>
          {t('social.status.audience')}
        </IconText>
      )}
    </>
  );
}
