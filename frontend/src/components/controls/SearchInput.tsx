import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../artwork/Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

const MAX_PLACEHOLDER_SCALE = 1.2;

interface SearchInputProps extends Omit<TextInputProps, 'style'> {
  placeholder: string;
  onChangeText(text: string): void;
  style?: StyleProp<ViewStyle>;
}

export function SearchInput({ style, ...inputProps }: SearchInputProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={[tw`outlined flex-row items-center gap-2 rounded-field bg-surface ps-4`, style]}>
      <Icon icon={Search} size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        // Typed text scrolls, but a placeholder would be clipped.
        maxScale={inputProps.value === '' ? MAX_PLACEHOLDER_SCALE : undefined}
        style={tw`min-h-11 flex-1`}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          variant="plain"
          size={34}
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
