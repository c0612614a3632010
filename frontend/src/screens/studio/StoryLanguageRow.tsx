import { LANGUAGES, type LanguageCode } from '@saanjh/contracts/languages';
import Languages from 'lucide-react-native/icons/languages';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageGrid } from '../../components/languages/LanguageGrid';
import { ListGroup } from '../../components/layout/ListGroup';
import { ListRow } from '../../components/layout/ListRow';
import { Sheet } from '../../components/overlays/Sheet';

interface StoryLanguageRowProps {
  value: LanguageCode;
  onChange(language: LanguageCode): void;
}

export const StoryLanguageRow = memo(function StoryLanguageRow({
  value,
  onChange,
}: StoryLanguageRowProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectLanguage(language: LanguageCode): void {
    onChange(language);
    setIsSheetVisible(false);
  }

  return (
    <ListGroup>
      <ListRow
        icon={Languages}
        title={t('studio.form.language')}
        subtitle={LANGUAGES[value].nativeName}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('studio.form.language')}
        onClose={() => setIsSheetVisible(false)}
      >
        <LanguageGrid value={value} onChange={selectLanguage} />
      </Sheet>
    </ListGroup>
  );
});
