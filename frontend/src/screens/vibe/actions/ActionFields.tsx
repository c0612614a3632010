import type { UserSummary } from '@saanjh/contracts/account/users';
import { MAX_RECIPIENT_COUNT, type ActionType } from '@saanjh/contracts/vibe/actions';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeliveryTimeField } from '../../../components/chat/DeliveryTimeField';
import { RecipientField } from '../../../components/chat/RecipientField';
import { Button } from '../../../components/controls/Button';
import { FormInput } from '../../../components/controls/FormInput';
import { Sheet } from '../../../components/overlays/Sheet';
import { PeoplePicker } from '../../../components/people/PeoplePicker';
import { PersonSummary } from '../../../components/people/PersonSummary';
import { PollEditor } from '../../../components/posts/PollEditor';
import { Text } from '../../../components/text/Text';
import { MAX_TEXT_LENGTHS, type ActionForm } from '../../../services/vibe/actionForm';
import { useTheme } from '../../../theme/ThemeProvider';

interface ActionFieldsProps {
  type: ActionType;
  form: ActionForm;
  onChange(fields: Partial<ActionForm>): void;
}

function MessageRecipientsField({
  people,
  onChange,
}: {
  people: UserSummary[];
  onChange(people: UserSummary[]): void;
}): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <View style={tw`gap-1.5`}>
      <Text weight="semibold">{t('actions.editor.recipients')}</Text>
      <View style={tw`card gap-2 px-4 py-3`}>
        {people.map((person) => (
          <View key={person.id} style={tw`flex-row`}>
            <PersonSummary person={person} />
          </View>
        ))}
        <Button
          isCompact
          variant="subtle"
          icon={Users}
          label={t('actions.editor.choosePeople')}
          onPress={() => setIsChoosing(true)}
          style={tw`self-start`}
        />
      </View>
      <Sheet
        title={t('actions.editor.choosePeople')}
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        footer={<Button label={t('common.done')} onPress={() => setIsChoosing(false)} />}
      >
        <PeoplePicker selectedPeople={people} onChange={onChange} maxCount={MAX_RECIPIENT_COUNT} />
      </Sheet>
    </View>
  );
}

/** Every field of an action, with the controls of the composer and of chats. */
export function ActionFields({ type, form, onChange }: ActionFieldsProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();

  return (
    <>
      {form.recipients && type === 'letter' && (
        <View style={tw`card overflow-hidden border-b-0`}>
          <RecipientField
            isEditable
            recipient={form.recipients[0] ?? null}
            onChange={(person) => onChange({ recipients: [person] })}
          />
        </View>
      )}
      {form.recipients && type !== 'letter' && (
        <MessageRecipientsField
          people={form.recipients}
          onChange={(recipients) => onChange({ recipients })}
        />
      )}
      <FormInput
        multiline
        scrollEnabled
        label={t('actions.editor.text')}
        maxGraphemeCount={MAX_TEXT_LENGTHS[type]}
        value={form.text}
        onChangeText={(text) => onChange({ text })}
        style={tw`max-h-48`}
      />
      {form.poll && <PollEditor poll={form.poll} onChange={(poll) => onChange({ poll })} />}
      {form.deliverAt !== undefined && (
        <View style={tw`gap-2`}>
          <DeliveryTimeField deliverAt={form.deliverAt} onChange={(deliverAt) => onChange({ deliverAt })} />
        </View>
      )}
    </>
  );
}
