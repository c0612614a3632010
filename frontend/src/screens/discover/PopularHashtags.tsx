import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { HorizontalList } from '../../components/layout/HorizontalList';
import { formatHashtag } from '../../i18n/scripts';
import { pushScreen } from '../../navigation/pushScreen';
import { usePopularHashtags } from '../../services/search/searchQueries';
import { useTheme } from '../../theme/ThemeProvider';

export function PopularHashtags(): ReactNode {
  const { tw } = useTheme();
  const hashtags = usePopularHashtags();
  return (
    <HorizontalList style={tw`-mx-2.5`}>
      {hashtags.map(({ name }) => (
        <Button
          key={name}
          isCompact
          variant="outlined"
          label={formatHashtag(name)}
          onPress={() => pushScreen('Hashtag', { hashtag: name })}
        />
      ))}
    </HorizontalList>
  );
}
