import { useNavigation } from '@react-navigation/native';
import { MAX_NAME_QUERY_LENGTH } from '@saanjh/contracts/chat/conversations';
import Mail from 'lucide-react-native/icons/mail';
import Plus from 'lucide-react-native/icons/plus';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { SearchInput } from '../../components/controls/SearchInput';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { useTheme } from '../../theme/ThemeProvider';
import { CommunityList } from './CommunityList';
import { ConversationList } from './ConversationList';

type Segment = 'chats' | 'communities';

export function ChatsScreen(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [segment, setSegment] = useState<Segment>('chats');
  const [nameFilter, setNameFilter] = useState('');
  const isChats = segment === 'chats';
  const segments = [
    { value: 'chats', label: t('common.tabs.chats') },
    { value: 'communities', label: t('chat.communities.title') },
  ] as const;

  return (
    <Screen>
      <TabHeader title={t('common.tabs.chats')}>
        <IconButton
          icon={Mail}
          label={t('chat.letters.title')}
          onPress={() => navigation.navigate('Letters')}
        />
        {isChats ? (
          <IconButton
            icon={SquarePen}
            label={t('chat.list.newChat')}
            onPress={() => navigation.navigate('NewChat')}
          />
        ) : (
          <IconButton
            icon={Plus}
            label={t('chat.communities.new')}
            onPress={() => navigation.navigate('CommunityEditor')}
          />
        )}
      </TabHeader>
      <OfflineNotice />
      <View style={tw`gap-3 px-4 pb-2`}>
        <SegmentedControl<Segment> options={segments} value={segment} onChange={setSegment} />
        <SearchInput
          placeholder={t(isChats ? 'chat.list.search' : 'chat.communities.search')}
          maxLength={MAX_NAME_QUERY_LENGTH}
          onSearch={setNameFilter}
        />
      </View>
      {isChats ? <ConversationList nameFilter={nameFilter} /> : <CommunityList nameFilter={nameFilter} />}
    </Screen>
  );
}
