import { useNavigation } from '@react-navigation/native';
import { containsCrisisWording } from '@saanjh/contracts/crisis/crisisWording';
import { hasMessages, type JournalMessage } from '@saanjh/contracts/journal/entries';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { Fragment, useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { HelplineCard } from '../../../components/HelplineCard';
import { Text } from '../../../components/text/Text';
import { requestReply } from '../../../services/journal/companionReplies';
import { getOpeningPrompt } from '../../../services/journal/journalFormats';
import type { LocalEntry } from '../../../services/journal/journalWrite';
import { useTheme } from '../../../theme/ThemeProvider';
import { CompanionQuestion, CompanionReply } from './CompanionReply';
import { EntryMood } from './EntryMood';
import { MemberMessage } from './MemberMessage';
import { PendingReply } from './PendingReply';
import { useReplyAnnouncement } from './useReplyAnnouncement';

function isCrisisMessage({ role, text }: JournalMessage): boolean {
  return role === 'member' && containsCrisisWording(text);
}

function GetHelpLink(): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      isCompact
      variant="plain"
      icon={HeartHandshake}
      label={t('journal.getHelp')}
      style={tw`self-center`}
      onPress={() => navigation.navigate('GetHelp')}
    />
  );
}

export function EntryConversation({
  entry,
  isCheckIn,
}: {
  entry: LocalEntry;
  isCheckIn: boolean;
}): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { localDate, messages } = entry;
  const lastCrisisMessage = useMemo(() => messages.filter(isCrisisMessage).at(-1), [messages]);
  // Right after crisis wording the card is the last item, where the reply cannot scroll it out of view.
  const isHelplineLast =
    isCheckIn &&
    lastCrisisMessage !== undefined &&
    lastCrisisMessage === messages.filter(({ role }) => role === 'member').at(-1);

  // Covers an edited message, and an app that was killed between a save and its reply.
  useReplyAnnouncement(entry.localDate);
  useEffect(() => {
    if (isCheckIn) requestReply(localDate);
  }, [isCheckIn, localDate, messages]);

  return (
    <>
      <EntryMood entry={entry} />
      {(isCheckIn || hasMessages(entry)) && <CompanionQuestion text={getOpeningPrompt(localDate)} />}
      {!hasMessages(entry) && (
        <Text color="textSecondary">{t(isCheckIn ? 'journal.entry.hint' : 'journal.entry.moodOnly')}</Text>
      )}
      {messages.map((message, index) => {
        if (message.role === 'companion') return <CompanionReply key={message.id} text={message.text} />;
        const nextMessage = messages[index + 1];
        return (
          <Fragment key={message.id}>
            <MemberMessage localDate={localDate} message={message} />
            {message === lastCrisisMessage && !isHelplineLast && <HelplineCard />}
            {isCheckIn && nextMessage?.role !== 'companion' && (
              <PendingReply localDate={localDate} message={message} isLastMessage={!nextMessage} />
            )}
          </Fragment>
        );
      })}
      {isCheckIn && <View style={tw`mt-auto`}>{isHelplineLast ? <HelplineCard /> : <GetHelpLink />}</View>}
    </>
  );
}
