import type { UserSummary } from '@saanjh/contracts/account/users';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../artwork/Icon';
import { Touchable } from '../controls/Touchable';
import { ListGroup } from '../layout/ListGroup';
import { ListRow } from '../layout/ListRow';
import { Sheet } from '../overlays/Sheet';
import { PeopleSearch } from '../people/PeopleSearch';
import { useAccount } from '../../hooks/useAccount';
import { useTheme } from '../../theme/ThemeProvider';
import { LetterAddress } from './LetterAddress';

interface RecipientFieldProps {
  recipient: UserSummary | null;
  isEditable: boolean;
  onChange(recipient: UserSummary): void;
}

export function RecipientField({ recipient, isEditable, onChange }: RecipientFieldProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const account = useAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectRecipient(person: UserSummary): void {
    onChange(person);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Touchable
        disabled={!isEditable}
        onPress={() => setIsSheetOpen(true)}
        style={tw`flex-row items-center gap-2 border-b border-border px-4 py-3`}
      >
        <LetterAddress recipient={recipient} />
        {isEditable && <Icon icon={ChevronDown} size={18} color="textSecondary" />}
      </Touchable>
      <Sheet
        isVisible={isSheetOpen}
        title={t('chat.letters.chooseRecipient')}
        onClose={() => setIsSheetOpen(false)}
      >
        <PeopleSearch onSelect={selectRecipient}>
          <ListGroup>
            <ListRow
              icon={Sunrise}
              title={t('chat.letters.toSelf')}
              onPress={() => selectRecipient(account)}
            />
          </ListGroup>
        </PeopleSearch>
      </Sheet>
    </>
  );
}
