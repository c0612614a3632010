import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Icon } from '../artwork/Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'onPress'> {
  isSelected: boolean;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactNode {
  const indicator = (
    <Icon
      icon={isSelected ? CircleCheck : Circle}
      size={24}
      color={isSelected ? 'primary' : 'textSecondary'}
    />
  );
  return <ListRow {...rowProps} role="radio" aria-checked={isSelected} trailing={indicator} />;
}
