import {
  MAX_STORY_THEME_LENGTH,
  STORY_LENGTHS,
  STORY_TONES,
  storyPromptSchema,
  type StoryLength,
  type StoryTone,
} from '@saanjh/contracts/studio/stories';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ChoiceChips } from '../../components/controls/ChoiceChips';
import { FormInput } from '../../components/controls/FormInput';
import { IconButton } from '../../components/controls/IconButton';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { AiNotice } from '../../components/text/AiNotice';
import { Text } from '../../components/text/Text';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/routes';
import { useIsOnline } from '../../store/deviceStatus';
import { getAppLanguage } from '../../store/preferences';
import type { StorySceneName } from '../../theme/storyPalettes';
import { useTheme } from '../../theme/ThemeProvider';
import { CharacterInput } from './CharacterInput';
import { StoryActionBar } from './StoryActionBar';
import { listCharacters, useStoryDraft } from './storyDraft';
import { StoryLanguageRow } from './StoryLanguageRow';
import { TraditionPicker } from './TraditionPicker';

function FormSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-1.5`}>
      <Text weight="semibold">{title}</Text>
      {children}
    </View>
  );
}

const ToneSection = memo(function ToneSection({
  tone,
  onChange,
}: {
  tone: StoryTone;
  onChange(tone: StoryTone): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <FormSection title={t('studio.form.tone')}>
      <ChoiceChips
        label={t('studio.form.tone')}
        options={STORY_TONES.map((value) => ({ value, label: t(`studio.tones.${value}`) }))}
        value={tone}
        onChange={onChange}
      />
    </FormSection>
  );
});

const LengthSection = memo(function LengthSection({
  length,
  onChange,
}: {
  length: StoryLength;
  onChange(length: StoryLength): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <FormSection title={t('studio.form.length')}>
      <SegmentedControl
        options={STORY_LENGTHS.map((value) => ({ value, label: t(`studio.lengths.${value}`) }))}
        value={length}
        onChange={onChange}
      />
    </FormSection>
  );
});

export function StoryStudioScreen({ navigation }: ScreenProps<'StoryStudio'>): ReactNode {
  const { tw, isLargeText } = useTheme();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { vibeLanguage } = useAccount();
  const [draft, updateDraft] = useStoryDraft();
  const [sceneName, setSceneName] = useState<StorySceneName>('panchatantra');
  const [tone, setTone] = useState<StoryTone>('gentle');
  const [length, setLength] = useState<StoryLength>('medium');
  const [language, setLanguage] = useState(vibeLanguage ?? getAppLanguage());
  const tradition = sceneName === 'custom' ? undefined : sceneName;
  const { data: prompt } = storyPromptSchema.safeParse({
    tradition,
    theme: draft.theme,
    characters: listCharacters(draft),
    tone,
    length,
    language,
  });

  return (
    <Screen>
      <ScreenHeader title={t('studio.title')}>
        <IconButton
          icon={LibraryBig}
          label={t('studio.library.title')}
          onPress={() => navigation.navigate('StoryLibrary')}
        />
      </ScreenHeader>
      <OfflineNotice message={t('common.needsInternet')} />
      <ScrollContent contentContainerStyle={tw`gap-4`}>
        <Text role="heading" variant="title">
          {t('studio.form.headline')}
        </Text>
        <FormSection title={t('studio.form.tradition')}>
          <TraditionPicker value={sceneName} onChange={setSceneName} />
        </FormSection>
        <FormInput
          multiline={isLargeText}
          label={t(tradition ? 'studio.form.optionalTheme' : 'studio.traditions.custom')}
          placeholder={t('studio.form.themePlaceholder')}
          maxGraphemeCount={MAX_STORY_THEME_LENGTH}
          value={draft.theme}
          onChangeText={(theme) => updateDraft({ theme })}
        />
        <FormSection title={t('studio.form.characters')}>
          <CharacterInput draft={draft} onChange={updateDraft} />
        </FormSection>
        <ToneSection tone={tone} onChange={setTone} />
        <LengthSection length={length} onChange={setLength} />
        <StoryLanguageRow value={language} onChange={setLanguage} />
        <AiNotice align="center" />
      </ScrollContent>
      <StoryActionBar>
        <Button
          icon={Sparkles}
          label={t('studio.form.write')}
          isDisabled={!prompt || !isOnline}
          onPress={() => prompt && navigation.navigate('NewStory', { prompt })}
          style={tw`grow`}
        />
      </StoryActionBar>
    </Screen>
  );
}
