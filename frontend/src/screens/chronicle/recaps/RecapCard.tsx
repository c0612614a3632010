import { useNavigation } from '@react-navigation/native';
import type { RecapWeek } from '@saanjh/contracts/journal/recaps';
import { useMutation } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssistantIndicator } from '../../../components/artwork/AssistantIndicator';
import { IconTile } from '../../../components/artwork/IconTile';
import { Button } from '../../../components/controls/Button';
import { Touchable } from '../../../components/controls/Touchable';
import { MemberText } from '../../../components/text/MemberText';
import { Text } from '../../../components/text/Text';
import { retryRecap } from '../../../services/journal/journalActions';
import { formatWeekRange } from '../../../services/journal/journalFormats';
import { useTheme } from '../../../theme/ThemeProvider';
import { RecapCover } from './RecapCover';

function RecapHeading({ weekStart, title }: { weekStart: string; title: string }): ReactNode {
  const separator = useTheme().isLargeText ? '\n' : ' · ';
  const { t } = useTranslation();
  return (
    <>
      <Text variant="secondary" color="textSecondary">
        {[t('journal.recaps.single'), formatWeekRange(weekStart)].join(separator)}
      </Text>
      <MemberText variant="subheadline" text={title} />
    </>
  );
}

function UnwrittenRecapCard({ week }: { week: RecapWeek }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const retryMutation = useMutation({ mutationFn: retryRecap });
  const hasFailed = week.status === 'failed';
  return (
    <View style={tw`card gap-3 p-4`}>
      <View style={tw`flex-row items-center gap-3`}>
        {hasFailed ? (
          <IconTile icon={CloudAlert} size={44} tone="warning" />
        ) : (
          <AssistantIndicator size={44} isWorking hasHalo />
        )}
        <View style={tw`flex-1 gap-0.5`}>
          <RecapHeading
            weekStart={week.weekStart}
            title={t(hasFailed ? 'journal.recaps.failed' : 'journal.recaps.writing')}
          />
        </View>
      </View>
      {hasFailed && (
        <Button
          variant="subtle"
          label={t('journal.tryAgain')}
          isBusy={retryMutation.isPending}
          onPress={() => retryMutation.mutate(week.id)}
        />
      )}
    </View>
  );
}

export function RecapCard({ week }: { week: RecapWeek }): ReactNode {
  const { tw } = useTheme();
  const navigation = useNavigation();
  // Keyed, so that a recycled row does not keep the previous week's pending retry.
  if (!week.recap) return <UnwrittenRecapCard key={week.id} week={week} />;
  return (
    <Touchable
      onPress={() => navigation.navigate('Recap', { recapId: week.id })}
      style={tw`card overflow-hidden`}
    >
      <RecapCover recap={week.recap} style={tw`h-38`} labelStyle={tw`bottom-2.5 end-2.5`} />
      <View style={tw`gap-0.5 px-4 pb-3.5 pt-3`}>
        <RecapHeading weekStart={week.weekStart} title={week.recap.title} />
      </View>
    </Touchable>
  );
}
