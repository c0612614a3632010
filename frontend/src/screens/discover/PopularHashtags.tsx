import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/controls/Button';
import { formatHashtag } from '../../i18n/scripts';
import { pushScreen } from '../../navigation/pushScreen';
import { usePopularHashtags } from '../../services/search/searchQueries';
import { useTheme } from '../../theme/ThemeProvider';

export function PopularHashtags(): ReactNode {
  const { tw } = useTheme();
  const hashtags = usePopularHashtags();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw`-mx-2.5`}
      contentContainerStyle={tw`gap-2 px-4`}
    >
      {hashtags.map(({ name }) => (
        <Button
          key={name}
          isCompact
          variant="outlined"
          label={formatHashtag(name)}
          onPress={() => pushScreen('Hashtag', { hashtag: name })}
        />
      ))}
    </ScrollView>
  );
}
