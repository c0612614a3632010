import { MAX_HIGHLIGHT_TITLE_LENGTH } from '@saanjh/contracts/social/statuses';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormInput } from '../../components/controls/FormInput';
import { ListGroup } from '../../components/layout/ListGroup';
import { SwitchRow } from '../../components/layout/SwitchRow';
import { IconText } from '../../components/text/IconText';
import { useTheme } from '../../theme/ThemeProvider';
import { DurationPicker } from './DurationPicker';
import type { StatusDraftProps } from './useStatusDraft';

export function StatusOptions({ draft, updateDraft }: StatusDraftProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <>
      <DurationPicker
        value={draft.durationHours}
        onChange={(durationHours) => updateDraft({ durationHours })}
      />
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
