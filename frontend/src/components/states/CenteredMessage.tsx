import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../text/Text';

interface CenteredMessageProps {
  artwork?: ReactNode;
  title: string;
  message: string;
}

export function CenteredMessage({ artwork, title, message }: CenteredMessageProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`w-full max-w-84 gap-2 self-center`}>
      {artwork !== undefined && <View style={tw`mb-2 items-center`}>{artwork}</View>}
      <Text role="heading" variant="headline" align="center" style={tw`max-w-72 self-center`}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" textBreakStrategy="balanced" lineBreakStrategyIOS="push-out">
        {message}
      </Text>
    </View>
  );
}
