import Shield from 'lucide-react-native/icons/shield';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HelplineCard } from '../../components/HelplineCard';
import { ListGroup } from '../../components/layout/ListGroup';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Text } from '../../components/text/Text';

export function GetHelpScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader isModal title={t('journal.getHelp')} />
      <ScrollContent>
        <HelplineCard />
        <ListGroup title={t('journal.helpline.rightNow')}>
          <ListRow
            icon={Users}
            title={t('journal.helpline.companyTitle')}
            subtitle={t('journal.helpline.companyMessage')}
          />
          <ListRow
            icon={Shield}
            title={t('journal.helpline.safetyTitle')}
            subtitle={t('journal.helpline.safetyMessage')}
          />
          <ListRow
            icon={Wind}
            title={t('journal.helpline.breathTitle')}
            subtitle={t('journal.helpline.breathMessage')}
          />
        </ListGroup>
        <Text variant="secondary" color="textSecondary" align="center">
          {t('journal.helpline.outsideIndia')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
