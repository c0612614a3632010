import { useNavigation } from '@react-navigation/native';
import type { UserSummary } from '@saanjh/contracts/account/users';
import type { MemberActivityKind } from '@saanjh/contracts/social/activity';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Quote from 'lucide-react-native/icons/quote';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/artwork/Avatar';
import { Icon, type IconProps } from '../../components/artwork/Icon';
import { Touchable } from '../../components/controls/Touchable';
import { Photo } from '../../components/media/Photo';
import { EmphasizedText } from '../../components/text/EmphasizedText';
import { MemberText } from '../../components/text/MemberText';
import { Text } from '../../components/text/Text';
import { formatElapsedTime } from '../../i18n/dates';
import { isolateText } from '../../i18n/scripts';
import type { ActivityGroup } from '../../services/activity/activityGroups';
import { useTheme } from '../../theme/ThemeProvider';

const KIND_ICONS: Record<MemberActivityKind, IconProps> = {
  like: { icon: Heart, color: 'primary', isFilled: true },
  comment: { icon: MessageCircle, color: 'accent', isFilled: true },
  repost: { icon: Repeat2, color: 'success' },
  quote: { icon: Quote, color: 'success', isFilled: true },
  follow: { icon: UserRound, color: 'accent', isFilled: true },
};

interface MemberActivityRowProps {
  group: ActivityGroup;
  kind: MemberActivityKind;
  actor: UserSummary;
}

export function MemberActivityRow({ group, kind, actor }: MemberActivityRowProps): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { otherActorCount, postId, previewText, previewPhoto, createdAt } = group;
  const actorName = isolateText(actor.displayName);
  const name = otherActorCount
    ? t('social.activity.severalPeople', { name: actorName, count: otherActorCount })
    : actorName;
  const openProfile = (): void => navigation.navigate('Profile', { userId: actor.id });

  return (
    <View style={tw`flex-row items-start gap-3 py-2.5`}>
      <Touchable role="link" aria-label={actor.displayName} onPress={openProfile}>
        <Avatar name={actor.displayName} imageUrl={actor.avatarUrl} size={44} />
        <View style={tw`outlined absolute -bottom-1 -end-1.5 rounded-full bg-surface p-1`}>
          <Icon {...KIND_ICONS[kind]} size={12} />
        </View>
      </Touchable>
      <Touchable
        role="link"
        onPress={postId ? () => navigation.navigate('PostDetail', { postId }) : openProfile}
        style={tw`min-h-11 flex-1 flex-row gap-3`}
      >
        <View style={tw`flex-1 justify-center gap-0.5`}>
          <EmphasizedText text={t(`social.activity.${kind}`, { name })} emphasis={name} />
          {previewText !== '' && (
            <MemberText
              text={previewText.replace(/\s+/g, ' ')}
              variant="secondary"
              color={kind === 'comment' ? 'text' : 'textSecondary'}
              numberOfLines={2}
            />
          )}
          <Text variant="caption" color="textSecondary">
            {formatElapsedTime(createdAt)}
          </Text>
        </View>
        {previewPhoto && !isLargeText && (
          <Photo photo={previewPhoto} size="icon" style={tw`h-12 w-12 rounded-tile`} />
        )}
      </Touchable>
    </View>
  );
}
