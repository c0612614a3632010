import { useNavigation } from '@react-navigation/native';
import type { ActivityItem, ModerationActivityKind } from '@saanjh/contracts/social/activity';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../components/artwork/IconTile';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/text/Text';
import { formatElapsedTime } from '../../i18n/dates';
import { useTheme } from '../../theme/ThemeProvider';

const KIND_TILES = {
  report_actioned: { icon: ShieldCheck, tone: 'success' },
  report_dismissed: { icon: Shield, tone: 'primary' },
  content_hidden: { icon: ShieldAlert, tone: 'warning' },
} as const;

// AI output has no author to tell, so no other type is ever hidden from its author.
const AUTHORED_TARGET_TYPES = ['post', 'comment', 'message', 'status', 'user'] as const;

export function ModerationActivityRow({
  item,
  kind,
}: {
  item: ActivityItem;
  kind: ModerationActivityKind;
}): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hiddenType = AUTHORED_TARGET_TYPES.find((type) => type === item.targetType) ?? 'post';
  return (
    <View style={tw`flex-row items-start gap-3 py-2.5`}>
      <IconTile {...KIND_TILES[kind]} size={44} />
      <View style={tw`flex-1 gap-0.5`}>
        <Text>
          {t(kind === 'content_hidden' ? `social.activity.hidden.${hiddenType}` : `social.activity.${kind}`)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatElapsedTime(item.createdAt)}
        </Text>
        {kind === 'content_hidden' && (
          <Button
            isCompact
            variant="outlined"
            label={t('social.activity.readRules')}
            onPress={() => navigation.navigate('CommunityRules')}
            style={tw`self-start`}
          />
        )}
      </View>
    </View>
  );
}
