import type { Memory } from '@saanjh/contracts/vibe/memories';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/controls/IconButton';
import { MemberText } from '../../../components/text/MemberText';
import { Text } from '../../../components/text/Text';
import { formatRelativeDay } from '../../../i18n/dates';
import { deleteMemory } from '../../../services/vibe/memories';
import { useTheme } from '../../../theme/ThemeProvider';

export function MemoryRow({ memory }: { memory: Memory }): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const deleteMutation = useMutation({ mutationFn: deleteMemory });

  return (
    <View style={tw`card mb-2 flex-row items-center gap-1 py-3 pe-1 ps-4`}>
      <View style={tw`flex-1 items-start gap-0.5`}>
        <MemberText text={memory.text} />
        <Text variant="caption" color="textSecondary">
          {formatRelativeDay(memory.createdAt)}
        </Text>
      </View>
      <IconButton
        icon={Trash}
        variant="plain"
        label={t('vibe.memory.deleteItem', { fact: memory.text })}
        isDisabled={deleteMutation.isPending}
        onPress={() => deleteMutation.mutate(memory.id)}
      />
    </View>
  );
}
