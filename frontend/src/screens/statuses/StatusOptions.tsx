import { MAX_HIGHLIGHT_TITLE_LENGTH } from '@saanjh/contracts/social/statuses';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormInput } from '../../components/controls/FormInput';
import { ListGroup } from '../../components/layout/ListGroup';
import { SwitchRow } from '../../components/layout/SwitchRow';
import { IconText } from '../../components/text/IconText';
import type { StatusDraft } from '../../services/statuses/statusDraft';
import { useTheme } from '../../theme/ThemeProvider';
import { DurationPicker } from './DurationPicker';
import { updateStatusDraft } from './useStatusDraft';

type StatusOptionsProps = Pick<StatusDraft, 'durationHours' | 'highlighted' | 'highlightTitle'>;

export const StatusOptions = memo(function StatusOptions(options: StatusOptionsProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <>
      <DurationPicker
        value={options.durationHours}
        onChange={(durationHours) => updateStatusDraft({ durationHours })}
      />
      <ListGroup>
        <SwitchRow
          icon={Star}
          title={t('social.highlight.save')}
          subtitle={t('social.highlight.saveHint')}
          isOn={options.highlighted}
          onChange={(highlighted) => updateStatusDraft({ highlighted })}
        />
      </ListGroup>
      {options.highlighted ? (
        <FormInput
          label={t('social.highlight.title')}
          maxGraphemeCount={MAX_HIGHLIGHT_TITLE_LENGTH}
          value={options.highlightTitle}
          onChangeText={(highlightTitle) => updateStatusDraft({ highlightTitle })}
        />
      ) : (
        <IconText icon={Users} style={tw`justify-center`}>
          {t('social.status.audience')}
        </IconText>
      )}
    </>
  );
});
