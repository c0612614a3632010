import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssistantIndicator } from '../../components/artwork/AssistantIndicator';
import { IconTile } from '../../components/artwork/IconTile';
import { Button } from '../../components/controls/Button';
import { Touchable } from '../../components/controls/Touchable';
import { HorizontalList } from '../../components/layout/HorizontalList';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Text } from '../../components/text/Text';
import { useAccount } from '../../hooks/useAccount';
import { getDayPeriod } from '../../i18n/dates';
import { getFirstName } from '../../i18n/names';
import { isolateText } from '../../i18n/scripts';
import { insertStarter, STARTER_NAMES, type StarterName } from '../../services/vibe/questionDraft';
import { askQuestion } from '../../services/vibe/questions';
import { useTimeValue } from '../../store/currentTime';
import { useTheme } from '../../theme/ThemeProvider';

const STARTER_ICONS = { lookUp: Globe, post: PencilLine, letter: Mail, story: ScrollText };
const SUN_HEIGHT_RANGE = { minHeight: 72, maxHeight: 168 };
const SUGGESTION_NAMES = ['sleep', 'travel', 'festival', 'running', 'money'] as const;

/** Takes the height that the text leaves, so that the suggestions stay on screen in a longer language. */
function GreetingSun(): ReactNode {
  const { tw } = useTheme();
  const [diameter, setDiameter] = useState(0);

  return (
    <View
      style={[tw`w-full grow items-center`, SUN_HEIGHT_RANGE]}
      onLayout={({ nativeEvent }) => setDiameter(nativeEvent.layout.height)}
    >
      <View style={tw`absolute`}>
        <AssistantIndicator size={diameter} hasHalo />
      </View>
    </View>
  );
}

function StarterCard({ name, onPress }: { name: keyof typeof STARTER_ICONS; onPress(): void }): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();

  return (
    <Touchable onPress={onPress} style={tw.style('card grow gap-2 p-3.5', isLargeText ? 'w-full' : 'w-2/5')}>
      {!isLargeText && <IconTile icon={STARTER_ICONS[name]} />}
      <View>
        <Text weight="semibold">{t(`vibe.starters.${name}.title`)}</Text>
        <Text variant="secondary" color="textSecondary">
          {t(`vibe.starters.${name}.subtitle`)}
        </Text>
      </View>
    </Touchable>
  );
}

/** What a new thread shows: what Vibe can do, and questions to ask with one tap. */
export const Greeting = memo(function Greeting({ onStartTyping }: { onStartTyping(): void }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dayPeriod = useTimeValue(getDayPeriod);
  const firstName = getFirstName(useAccount().displayName);

  function selectStarter(name: StarterName): void {
    insertStarter(name);
    onStartTyping();
  }

  return (
    <ScrollContent keyboardDismissMode="on-drag" contentContainerStyle={tw`gap-2 pb-0`}>
      <View style={tw`grow items-center justify-center gap-1.5 pb-3`}>
        <GreetingSun />
        <Text role="heading" variant="title" align="center" style={tw`mt-2`}>
          {t(`vibe.greeting.${dayPeriod}`, { name: isolateText(firstName) })}
        </Text>
        <Text color="textSecondary" align="center" maxScale={1.4}>
          {t('vibe.greeting.promise')}
        </Text>
      </View>
      <View style={tw`flex-row flex-wrap gap-2.5`}>
        {STARTER_NAMES.map((name) => (
          <StarterCard key={name} name={name} onPress={() => selectStarter(name)} />
        ))}
        <StarterCard name="story" onPress={() => navigation.navigate('StoryStudio')} />
      </View>
      <HorizontalList>
        {SUGGESTION_NAMES.map((name) => {
          const question = t(`vibe.suggestions.${name}`);
          return (
            <Button
              key={name}
              isCompact
              variant="secondary"
              label={question}
              onPress={() => askQuestion(question)}
            />
          );
        })}
      </HorizontalList>
    </ScrollContent>
  );
});
