import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, type IconButtonProps } from '../controls/IconButton';

interface BackButtonProps extends Pick<IconButtonProps, 'variant' | 'style'> {
  /** Shows Close, for a screen that rose from the bottom. */
  isModal?: boolean;
}

export const BackButton = memo(function BackButton({ isModal, ...props }: BackButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={isModal ? X : ArrowLeft}
      isDirectional
      label={t(isModal ? 'common.close' : 'common.back')}
      onPress={() => navigation.goBack()}
      {...props}
    />
  );
});
