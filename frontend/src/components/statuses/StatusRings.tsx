import { useNavigation } from '@react-navigation/native';
import type { StatusRing } from '@saanjh/contracts/social/statusRings';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useAccount } from '../../hooks/useAccount';
import { getFirstName } from '../../i18n/names';
import { useStatusRings } from '../../services/statuses/statusQueries';
import { useTheme } from '../../theme/ThemeProvider';
import { Avatar } from '../artwork/Avatar';
import { Icon } from '../artwork/Icon';
import { Skeleton, SkeletonShape } from '../states/Skeleton';
import { FirstStatusButton } from './FirstStatusButton';
import { RING_CONTENT_SIZE, RingButton } from './RingButton';
import { StatusRetryButton } from './StatusRetryButton';

const SKELETON_RING_COUNT = 4;

function AuthorRing({ ring: { author, isViewed } }: { ring: StatusRing }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwn = author.id === useAccount().id;
  const firstName = getFirstName(author.displayName);
  const label = t(isViewed ? 'social.status.viewedRing' : 'social.status.unviewedRing', {
    name: author.displayName,
  });
  return (
    <RingButton
      caption={isOwn ? t('social.status.you') : firstName}
      label={isOwn ? t('social.status.own') : label}
      isUnviewed={!isViewed}
      onPress={() => navigation.navigate('StatusViewer', { authorId: author.id })}
    >
      <Avatar name={author.displayName} imageUrl={author.avatarUrl} size={RING_CONTENT_SIZE} />
    </RingButton>
  );
}

function RingsSkeleton(): ReactNode {
  const { tw } = useTheme();
  return (
    <Skeleton style={tw`flex-row gap-3 ps-1.5`}>
      {Array.from({ length: SKELETON_RING_COUNT }, (_, index) => (
        <SkeletonShape key={index} style={tw`h-16 w-16 rounded-avatar`} />
      ))}
    </Skeleton>
  );
}

/** Home's row of statuses. It runs to the screen's edges, and adds the screen margin itself. */
export function StatusRings(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rings, query } = useStatusRings();
  const { isLoading, isLoadingError, isFetchNextPageError } = query;
  const canFetchNextPage = query.hasNextPage && !query.isFetching && !isFetchNextPageError;
  const openCreator = (): void => navigation.navigate('StatusCreator');
  if (rings.length === 0 && !isLoading && !isLoadingError) return <FirstStatusButton onPress={openCreator} />;

  const addButton = (
    <RingButton caption={t('social.status.add')} label={t('social.status.new')} onPress={openCreator}>
      <Icon icon={Plus} size={24} color="primary" />
    </RingButton>
  );
  return (
    <FlatList
      horizontal
      data={rings}
      keyExtractor={(ring) => ring.author.id}
      renderItem={({ item }) => <AuthorRing ring={item} />}
      ListHeaderComponent={addButton}
      ListEmptyComponent={isLoading ? RingsSkeleton : null}
      ListFooterComponent={isLoadingError || isFetchNextPageError ? StatusRetryButton : null}
      onEndReached={canFetchNextPage ? () => query.fetchNextPage() : undefined}
      showsHorizontalScrollIndicator={false}
      style={tw`grow-0`}
      contentContainerStyle={tw`px-2.5 pb-3`}
    />
  );
}
