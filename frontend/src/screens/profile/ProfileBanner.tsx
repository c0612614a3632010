import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackgroundPattern } from '../../components/artwork/BackgroundPattern';
import { GradientFill } from '../../components/artwork/GradientFill';
import { useTheme } from '../../theme/ThemeProvider';

export const PROFILE_AVATAR_SIZE = 80;
const BANNER_HEIGHT = 104;
const AVATAR_BORDER_WIDTH = 4;

/** The theme's gradient under the status bar, with `avatar` on its edge and `children` as buttons beside it. */
export function ProfileBanner({ avatar, children }: { avatar: ReactNode; children?: ReactNode }): ReactNode {
  const { tw, radii } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <>
      <View style={{ height: insets.top + BANNER_HEIGHT }}>
        <GradientFill />
        <BackgroundPattern color="onMedia" opacity={0.16} />
      </View>
      <View style={tw`flex-row items-start gap-2 pe-4 ps-3`}>
        <View
          style={[
            tw`-mt-9 bg-background`,
            { padding: AVATAR_BORDER_WIDTH, borderRadius: radii.avatar + AVATAR_BORDER_WIDTH },
          ]}
        >
          {avatar}
        </View>
        <View style={tw`flex-1 flex-row flex-wrap justify-end gap-x-2 pt-2`}>{children}</View>
      </View>
    </>
  );
}
