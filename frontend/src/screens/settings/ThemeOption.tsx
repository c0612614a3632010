import type { ThemeId } from '@saanjh/contracts/account/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppMark } from '../../components/artwork/AppMark';
import { BackgroundPattern } from '../../components/artwork/BackgroundPattern';
import { ChoiceCard } from '../../components/controls/ChoiceCard';
import { Text } from '../../components/text/Text';
import { useTheme } from '../../theme/ThemeProvider';

interface ThemeOptionProps {
  isSelected: boolean;
  onSelect(themeId: ThemeId): void;
}

/** The icon, font, motif, card and button of the surrounding `ThemeProvider`, in miniature. */
export function ThemeOption({ isSelected, onSelect }: ThemeOptionProps): ReactNode {
  const { id, tw, radii } = useTheme();
  const { t } = useTranslation();
  return (
    <ChoiceCard isSelected={isSelected} onPress={() => onSelect(id)} style={tw`grow gap-2 bg-background p-3`}>
      <BackgroundPattern />
      <AppMark size={42} />
      <Text variant="label" style={tw`-me-2 grow`}>
        {t(`settings.theme.names.${id}`)}
      </Text>
      <View style={[tw`card gap-2 p-2.5`, { borderRadius: radii.card / 2 }]}>
        <View style={tw`h-1.5 rounded-pill bg-textSecondary opacity-45`} />
        <View style={tw`h-1.5 w-3/5 rounded-pill bg-accent`} />
      </View>
      <View style={[tw`h-6 bg-primary`, { borderRadius: radii.control / 2 }]} />
    </ChoiceCard>
  );
}
