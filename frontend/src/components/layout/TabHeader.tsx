import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../text/Text';

/** A tab's large title, with `children` as buttons at the end of the row. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`min-h-15 flex-row flex-wrap content-center items-center justify-end gap-x-2 pe-3.5 ps-4`}>
      <Text role="heading" variant="title" style={tw`grow`}>
        {title}
      </Text>
      <View style={tw`flex-row items-center gap-1`}>{children}</View>
    </View>
  );
}
