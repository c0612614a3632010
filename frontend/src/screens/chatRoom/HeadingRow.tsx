import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/text/Text';
import { formatRelativeDay } from '../../i18n/dates';
import type { MessageRowData, RoomRow } from '../../services/chat/roomRows';
import { useTimeValue } from '../../store/currentTime';
import { useTheme } from '../../theme/ThemeProvider';

const MAX_HEADING_SCALE = 1.5;

function DayHeading({ createdAt }: { createdAt: string }): ReactNode {
  const { tw } = useTheme();
  const label = useTimeValue(() => formatRelativeDay(createdAt));
  return (
    <Text
      role="heading"
      variant="caption"
      weight="semibold"
      maxScale={MAX_HEADING_SCALE}
      color="textSecondary"
      align="center"
      style={tw`px-4 pb-1.5 pt-3.5`}
    >
      {label}
    </Text>
  );
}

export function HeadingRow({ row }: { row: Exclude<RoomRow, MessageRowData> }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  switch (row.type) {
    case 'day':
      return <DayHeading createdAt={row.createdAt} />;
    case 'sender':
      return (
        <Text
          variant="caption"
          weight="semibold"
          maxScale={MAX_HEADING_SCALE}
          color="textSecondary"
          numberOfLines={1}
          style={tw`pe-4 ps-16 pt-1.5`}
        >
          {row.displayName}
        </Text>
      );
    case 'unread':
      return (
        <View style={tw`flex-row items-center gap-3 px-4 py-2`}>
          <View style={tw`h-px grow bg-primary opacity-30`} />
          <Text
            variant="caption"
            weight="semibold"
            maxScale={MAX_HEADING_SCALE}
            color="primary"
            style={tw`shrink`}
          >
            {t('chat.room.unread')}
          </Text>
          <View style={tw`h-px grow bg-primary opacity-30`} />
        </View>
      );
  }
}
