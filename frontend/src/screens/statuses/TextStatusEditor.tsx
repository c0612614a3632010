import { MAX_ATTRIBUTION_LENGTH, STATUS_BACKGROUNDS } from '@saanjh/contracts/social/statuses';
import { truncateGraphemes } from '@saanjh/contracts/text';
import Palette from 'lucide-react-native/icons/palette';
import Quote from 'lucide-react-native/icons/quote';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type TextInput as NativeTextInput } from 'react-native';
import { GradientFill } from '../../components/artwork/GradientFill';
import { Icon } from '../../components/artwork/Icon';
import { IconButton } from '../../components/controls/IconButton';
import type { StatusDraft } from '../../services/statuses/statusDraft';
import { STATUS_GRADIENTS } from '../../theme/statusColors';
import { useTheme } from '../../theme/ThemeProvider';
import { StatusTextInput } from './StatusTextInput';
import { getStatusTextVariant } from './statusTypography';
import { updateStatusDraft } from './useStatusDraft';

export function TextStatusEditor({ draft }: { draft: StatusDraft }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const inputRef = useRef<NativeTextInput>(null);
  const isQuote = draft.kind === 'quote';
  const nextBackground =
    STATUS_BACKGROUNDS[STATUS_BACKGROUNDS.indexOf(draft.background) + 1] ?? STATUS_BACKGROUNDS[0];
  return (
    <View style={tw`grow items-center justify-center gap-1 px-6 py-12`}>
      <GradientFill colors={STATUS_GRADIENTS[draft.background]} />
      <Pressable
        aria-hidden
        accessible={false}
        onPress={() => inputRef.current?.focus()}
        style={tw`absolute inset-0`}
      />
      {isQuote && <Icon icon={Quote} size={32} color="onMedia" />}
      <StatusTextInput
        ref={inputRef}
        multiline
        variant={getStatusTextVariant(draft.text)}
        placeholder={t(`social.status.placeholders.${draft.kind}`)}
        value={draft.text}
        onChangeText={(text) => updateStatusDraft({ text })}
      />
      {isQuote && (
        <StatusTextInput
          placeholder={t('social.status.attribution')}
          value={draft.attribution}
          onChangeText={(text) =>
            updateStatusDraft({ attribution: truncateGraphemes(text, MAX_ATTRIBUTION_LENGTH) })
          }
        />
      )}
      <IconButton
        icon={Palette}
        label={t('social.status.changeBackground')}
        variant="overMedia"
        onPress={() => updateStatusDraft({ background: nextBackground })}
        style={tw`absolute end-2 top-2`}
      />
    </View>
  );
}
