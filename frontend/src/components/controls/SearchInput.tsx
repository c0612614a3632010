import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useTheme } from '../../theme/ThemeProvider';
import { Icon } from '../artwork/Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

const MAX_PLACEHOLDER_SCALE = 1.2;

interface SearchInputProps extends Omit<TextInputProps, 'style' | 'value' | 'onChangeText'> {
  placeholder: string;
  /** Receives the trimmed text once typing pauses, and at once when the text is cleared. */
  onSearch(query: string): void;
  style?: StyleProp<ViewStyle>;
}

export function SearchInput({ onSearch, style, ...inputProps }: SearchInputProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), text === '' ? 0 : undefined);

  useEffect(() => startTransition(() => onSearch(query)), [query, onSearch]);

  return (
    <View style={[tw`outlined flex-row items-center gap-2 rounded-field bg-surface ps-4`, style]}>
      <Icon icon={Search} size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        // Typed text scrolls, but a placeholder would be clipped.
        maxScale={text === '' ? MAX_PLACEHOLDER_SCALE : undefined}
        style={tw`min-h-11 flex-1`}
        value={text}
        onChangeText={setText}
        {...inputProps}
      />
      {text !== '' && (
        <IconButton
          icon={X}
          variant="plain"
          size={34}
          label={t('common.clearSearch')}
          onPress={() => setText('')}
        />
      )}
    </View>
  );
}
