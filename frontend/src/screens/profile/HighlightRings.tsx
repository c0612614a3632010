import { useNavigation } from '@react-navigation/native';
import type { Status } from '@saanjh/contracts/social/statuses';
import Quote from 'lucide-react-native/icons/quote';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { GradientFill } from '../../components/artwork/GradientFill';
import { Icon } from '../../components/artwork/Icon';
import { Photo } from '../../components/media/Photo';
import { StatusRetryButton } from '../../components/statuses/StatusRetryButton';
import { RingButton } from '../../components/statuses/RingButton';
import { formatDate } from '../../i18n/dates';
import { getPagedItems } from '../../services/api/pagedQuery';
import { useHighlightsQuery } from '../../services/statuses/statusQueries';
import { STATUS_GRADIENTS } from '../../theme/statusColors';
import { useTheme } from '../../theme/ThemeProvider';

function HighlightRing({ highlight }: { highlight: Status }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: statusId, author, kind, photo, background } = highlight;
  const title = highlight.highlightTitle || formatDate(highlight.createdAt, 'short');
  return (
    <RingButton
      caption={title}
      label={t('social.highlight.label', { title })}
      onPress={() => navigation.navigate('HighlightViewer', { authorId: author.id, statusId })}
    >
      {photo ? (
        <Photo photo={photo} size="icon" style={tw`absolute inset-0`} />
      ) : (
        <>
          <GradientFill colors={STATUS_GRADIENTS[background]} />
          <Icon icon={kind === 'quote' ? Quote : Star} color="onMedia" />
        </>
      )}
    </RingButton>
  );
}

export function HighlightRings({ userId }: { userId: string }): ReactNode {
  const { tw } = useTheme();
  const query = useHighlightsQuery(userId);
  const highlights = getPagedItems(query.data);
  if (highlights.length === 0 && !query.isError) return null;

  return (
    <FlatList
      horizontal
      data={highlights}
      renderItem={({ item }) => <HighlightRing highlight={item} />}
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      ListEmptyComponent={StatusRetryButton}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={tw`px-2.5 pb-3`}
    />
  );
}
