import type { Poll } from '@saanjh/contracts/posts/posts';
import { useMutation } from '@tanstack/react-query';
import Circle from 'lucide-react-native/icons/circle';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { formatDateTime } from '../../i18n/dates';
import { getPlatform } from '../../platform/platformServices';
import { castVote, refreshPostTotals } from '../../services/posts/postApi';
import { useTimeValue } from '../../store/currentTime';
import { showErrorToast } from '../../store/toasts';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../artwork/Icon';
import { Touchable } from '../controls/Touchable';
import { Text } from '../text/Text';
import { PollResultBar } from './PollResultBar';

export function PostPoll({ postId, poll }: { postId: string; poll: Poll }): ReactNode {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  const { options, voteCounts, totalVoteCount, votedOptionIndex, endsAt } = poll;
  const hasEnded = useTimeValue((now) => now >= new Date(endsAt));
  const isMissingResults = hasEnded && !voteCounts;
  const voteMutation = useMutation({
    mutationFn: (optionIndex: number) => castVote(postId, optionIndex),
    onSuccess: () => getPlatform().haptics.playHaptic('selection'),
    onError(error) {
      showErrorToast(error);
      // The member may have voted on another phone, or the response to this vote may have been lost.
      refreshPostTotals(postId);
    },
  });

  useEffect(() => {
    if (isMissingResults) refreshPostTotals(postId);
  }, [isMissingResults, postId]);

  return (
    <View style={tw`gap-1.5`}>
      {voteCounts?.map((voteCount, index) => (
        <PollResultBar
          key={index}
          label={options[index] ?? ''}
          percentage={Math.round((100 * voteCount) / Math.max(totalVoteCount, 1))}
          isLeading={voteCount > 0 && voteCount === Math.max(...voteCounts)}
          isOwnVote={index === votedOptionIndex}
        />
      ))}
      {!voteCounts &&
        options.map((option, index) => (
          <Touchable
            key={index}
            disabled={voteMutation.isPending || hasEnded}
            onPress={() => voteMutation.mutate(index)}
            style={tw`outlined min-h-11 flex-row items-center gap-2.5 rounded-tile px-3.5 py-2`}
          >
            {voteMutation.isPending && voteMutation.variables === index ? (
              <ActivityIndicator color={colors.primary} />
            ) : (
              <Icon icon={Circle} color="primary" />
            )}
            <Text weight="semibold" style={tw`shrink`}>
              {option}
            </Text>
          </Touchable>
        ))}
      <Text variant="secondary" color="textSecondary" style={tw`mt-0.5`}>
        {t('posts.poll.votes', { count: totalVoteCount })}
        {' · '}
        {hasEnded ? t('posts.poll.ended') : t('posts.poll.endsAt', { time: formatDateTime(endsAt) })}
      </Text>
    </View>
  );
}
