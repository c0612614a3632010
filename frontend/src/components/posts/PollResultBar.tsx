import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../artwork/Icon';
import { Text } from '../text/Text';

interface PollResultBarProps {
  label: string;
  percentage: number;
  isLeading: boolean;
  isOwnVote: boolean;
}

export function PollResultBar({ label, percentage, isLeading, isOwnVote }: PollResultBarProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <View accessible style={tw`outlined min-h-11 justify-center overflow-hidden rounded-tile`}>
      <View
        style={[
          tw.style('absolute inset-y-0 start-0', isLeading ? 'bg-primarySubtle' : 'bg-surfaceMuted'),
          { width: `${percentage}%` },
        ]}
      />
      <View style={tw`flex-row items-center gap-2 px-3.5 py-2`}>
        <Text weight="semibold" style={tw`shrink`}>
          {label}
        </Text>
        {isOwnVote && (
          <View role="img" aria-label={t('posts.poll.yourVote')}>
            <Icon icon={CircleCheck} size={17} color="primary" />
          </View>
        )}
        <View style={tw`grow`} />
        <Text weight={isLeading ? 'semibold' : 'regular'} style={tw`shrink-0`}>{`${percentage}%`}</Text>
      </View>
    </View>
  );
}
