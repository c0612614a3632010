import type { VibeAction } from '@saanjh/contracts/vibe/actions';
import { t } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/artwork/Icon';
import { Button } from '../../../components/controls/Button';
import { Touchable } from '../../../components/controls/Touchable';
import { Photo } from '../../../components/media/Photo';
import { AiNotice } from '../../../components/text/AiNotice';
import { Text } from '../../../components/text/Text';
import { formatDateTime } from '../../../i18n/dates';
import { isolateText } from '../../../i18n/scripts';
import { navigationRef } from '../../../navigation/navigationRef';
import { getActionText, getRecipients } from '../../../services/vibe/actions';
import { openPhotoViewer } from '../../../store/photoViewer';
import { useTheme } from '../../../theme/ThemeProvider';

interface OutcomeRow {
  title: string;
  isCancelled?: boolean;
  openResult?(): void;
}

function getDeliveryRows(action: VibeAction): OutcomeRow[] {
  return getRecipients(action).flatMap(({ user, conversationId, ...recipient }) => {
    const name = isolateText(user?.displayName ?? recipient.name);
    if (action.type === 'letter' && action.state === 'executed') {
      const date = formatDateTime(action.payload.deliverAt);
      return {
        title: t('actions.executed.letter', { name, date }),
        openResult: () => navigationRef.navigate('Letters'),
      };
    }
    if (conversationId === null) return [];
    return {
      title: t('actions.executed.message', { name }),
      openResult: () => navigationRef.navigate('ChatRoom', { conversationId }),
    };
  });
}

function getOutcomeRows(action: VibeAction): OutcomeRow[] {
  const { postId } = action;
  // A multi-send that partly failed has reached some people by the time it is cancelled.
  if (action.state === 'cancelled')
    return [...getDeliveryRows(action), { title: t('actions.cancelled'), isCancelled: true }];
  if (action.type === 'image') return [{ title: t('actions.executed.image') }];
  if (action.type === 'post' || action.type === 'poll') {
    const openResult = postId ? () => navigationRef.navigate('PostDetail', { postId }) : undefined;
    return [{ title: t('actions.executed.post'), openResult }];
  }
  // No row is left once every recipient has deleted their account.
  const deliveryRows = getDeliveryRows(action);
  return deliveryRows.length > 0 ? deliveryRows : [{ title: t('actions.sent') }];
}

function OutcomeRowView({
  title,
  excerpt,
  isCancelled,
  openResult,
}: OutcomeRow & { excerpt: string }): ReactNode {
  const { tw, isLargeText } = useTheme();

  return (
    <View style={isLargeText ? tw`items-end` : tw`flex-row items-center gap-2.5`}>
      <View
        style={tw.style(
          'flex-row items-center gap-2.5 ps-4',
          openResult && !isLargeText ? 'flex-1' : 'w-full pe-4',
        )}
      >
        <Icon
          icon={isCancelled ? CircleX : CircleCheck}
          size={22}
          color={isCancelled ? 'textSecondary' : 'success'}
        />
        <View style={tw`flex-1`}>
          <Text weight="semibold" aria-live="polite">
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary" numberOfLines={isLargeText ? 2 : 1}>
            {excerpt.replace(/\s+/g, ' ')}
          </Text>
        </View>
      </View>
      {openResult && <Button isCompact variant="link" label={t('actions.view')} onPress={openResult} />}
    </View>
  );
}

/** An executed or cancelled action, with a link to each result. */
export function ActionOutcome({ action }: { action: VibeAction }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { photo } = action;

  return (
    <View style={tw`card gap-2 py-3`}>
      {getOutcomeRows(action).map((row, index) => (
        <OutcomeRowView key={index} {...row} excerpt={getActionText(action)} />
      ))}
      {photo && (
        <View style={tw`gap-3 px-4 py-1`}>
          <Touchable aria-label={t('actions.view')} onPress={() => openPhotoViewer([photo], 0)}>
            <Photo photo={photo} style={[tw`rounded-tile`, { aspectRatio: photo.width / photo.height }]} />
          </Touchable>
          <AiNotice />
          <Button
            variant="secondary"
            label={t('actions.useInPost')}
            onPress={() => navigationRef.navigate('Composer', { initialPhotos: [photo] })}
          />
        </View>
      )}
    </View>
  );
}
