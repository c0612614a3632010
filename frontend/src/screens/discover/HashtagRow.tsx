import type { Hashtag } from '@saanjh/contracts/posts/search';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/artwork/Icon';
import { IconTile } from '../../components/artwork/IconTile';
import { Touchable } from '../../components/controls/Touchable';
import { Text } from '../../components/text/Text';
import { formatHashtag } from '../../i18n/scripts';
import { pushScreen } from '../../navigation/pushScreen';
import { useTheme } from '../../theme/ThemeProvider';

export function HashtagRow({ hashtag: { name, postCount } }: { hashtag: Hashtag }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <Touchable
      onPress={() => pushScreen('Hashtag', { hashtag: name })}
      style={tw`flex-row items-center gap-3 py-2.5`}
    >
      <IconTile icon={Hash} size={48} />
      <View style={tw`flex-1`}>
        <Text weight="semibold">{formatHashtag(name)}</Text>
        <Text variant="secondary" color="textSecondary">
          {t('posts.discover.postCount', { count: postCount })}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} color="textSecondary" isDirectional />
    </Touchable>
  );
}
