import { useNavigation } from '@react-navigation/native';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GradientFill } from '../../components/artwork/GradientFill';
import { IconText } from '../../components/text/IconText';
import { MemberText } from '../../components/text/MemberText';
import { Text } from '../../components/text/Text';
import { formatDate } from '../../i18n/dates';
import { useTheme } from '../../theme/ThemeProvider';
import { Bubble, type BubbleProps } from './Bubble';
import { MessageFooter } from './MessageFooter';

export function LetterBubble(props: BubbleProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { message } = props.row;
  const [firstParagraph = ''] = (message.body ?? '').split('\n');

  return (
    <Bubble
      {...props}
      onPress={() => navigation.navigate('LetterReader', { message })}
      style={tw`w-68 gap-1.5 pt-4.5`}
    >
      <View style={tw`absolute inset-x-0 top-0 h-1.5`}>
        <GradientFill direction="right" />
      </View>
      <IconText icon={MailOpen}>
        {t('chat.letters.written', { date: formatDate(message.writtenAt ?? message.createdAt) })}
      </IconText>
      <MemberText text={firstParagraph} variant="subheadline" numberOfLines={3} />
      <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
        <Text variant="secondary" weight="semibold" color="primary">
          {t('chat.letters.read')}
        </Text>
        <MessageFooter row={props.row} />
      </View>
    </Bubble>
  );
}
