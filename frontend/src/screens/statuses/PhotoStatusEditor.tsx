import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BackgroundPattern } from '../../components/artwork/BackgroundPattern';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import type { LocalPhoto } from '../../platform/files';
import { getPlatform } from '../../platform/platformServices';
import { pickPhotos, takePhoto } from '../../services/media/photoPicking';
import type { StatusDraft } from '../../services/statuses/statusDraft';
import { useTheme } from '../../theme/ThemeProvider';
import { StatusTextInput } from './StatusTextInput';
import { updateStatusDraft } from './useStatusDraft';

const BACKDROP_BLUR_RADIUS = 40;

export function PhotoStatusEditor({ draft }: { draft: StatusDraft }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();

  function setPhoto([photo]: LocalPhoto[]): void {
    if (photo) updateStatusDraft({ photo });
  }

  if (!draft.photo) {
    return (
      <View style={tw`grow items-center justify-center bg-primarySubtle p-6`}>
        <BackgroundPattern opacity={0.14} />
        <View style={tw`max-w-full gap-3`}>
          <Button icon={Images} label={t('media.choosePhoto')} onPress={() => pickPhotos(1).then(setPhoto)} />
          <Button
            icon={Camera}
            label={t('media.takePhoto')}
            variant="outlined"
            onPress={() => takePhoto().then(setPhoto)}
          />
        </View>
      </View>
    );
  }

  const source = { uri: getPlatform().files.getUri(draft.photo) };
  return (
    <View style={tw`grow justify-end bg-mediaBackground p-3 pt-16`}>
      <Image
        aria-hidden
        source={source}
        blurRadius={BACKDROP_BLUR_RADIUS}
        style={tw`absolute inset-0 opacity-50`}
      />
      <Image
        source={source}
        contentFit="contain"
        accessibilityLabel={t('media.photo')}
        style={tw`absolute inset-0`}
      />
      <View style={tw`rounded-field bg-scrim px-4`}>
        <StatusTextInput
          multiline
          placeholder={t('social.status.placeholders.photo')}
          value={draft.text}
          onChangeText={(text) => updateStatusDraft({ text })}
        />
      </View>
      <IconButton
        icon={X}
        label={t('media.removePhoto')}
        variant="overMedia"
        onPress={() => updateStatusDraft({ photo: null })}
        style={tw`absolute end-2 top-2`}
      />
    </View>
  );
}
