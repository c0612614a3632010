import type { Status } from '@saanjh/contracts/social/statuses';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { MessageButton } from '../../components/people/MessageButton';
import { IconText } from '../../components/text/IconText';
import { useAccount } from '../../hooks/useAccount';
import { formatNumber } from '../../i18n/numbers';
import { showErrorToast } from '../../store/toasts';
import { useTheme } from '../../theme/ThemeProvider';
import { confirmStatusDeletion, reportStatus } from './statusActions';

interface StatusFooterProps {
  status: Status;
  onEditHighlight(): void;
}

function AuthorActions({ status, onEditHighlight }: StatusFooterProps): ReactNode {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const viewCount = status.viewCount ?? 0;
  return (
    <>
      <IconText
        icon={Eye}
        color="onMedia"
        maxScale={1.4}
        aria-label={t('social.status.viewCount', { amount: viewCount })}
        style={tw`shrink-0`}
      >
        {formatNumber(viewCount)}
      </IconText>
      <View style={tw`shrink flex-row items-center`}>
        <Button
          isCompact
          icon={Star}
          variant={status.highlighted ? 'subtle' : 'outlined'}
          label={t(status.highlighted ? 'social.highlight.saved' : 'social.highlight.save')}
          onPress={onEditHighlight}
          style={tw`shrink`}
        />
        <IconButton
          icon={Trash}
          label={t('common.delete')}
          variant="plain"
          color="onMedia"
          onPress={() => confirmStatusDeletion(status).catch(showErrorToast)}
        />
      </View>
    </>
  );
}

function ViewerActions({ status }: Pick<StatusFooterProps, 'status'>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <MessageButton userId={status.author.id} />
      <IconButton
        icon={Flag}
        label={t('common.report')}
        variant="plain"
        color="onMedia"
        onPress={() => reportStatus(status)}
      />
    </>
  );
}

export function StatusFooter(props: StatusFooterProps): ReactNode {
  const { tw } = useTheme();
  const isOwn = props.status.author.id === useAccount().id;
  return (
    <View style={tw`flex-row items-center justify-between gap-3 py-2 pe-1 ps-3`}>
      {isOwn ? <AuthorActions {...props} /> : <ViewerActions status={props.status} />}
    </View>
  );
}
