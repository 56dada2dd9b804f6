import { useTranslation } from 'react-i18next';

import { IconBadge, IconButton, ListRow, RowGroup } from '../../components/ui';
import {
  clearPendingInvite,
  usePendingInviteStore,
} from '../../store/pendingInviteStore';

type PendingInviteCardProps = { isRemovable?: boolean };

export function PendingInviteCard({
  isRemovable = false,
}: PendingInviteCardProps) {
  const { t } = useTranslation();
  const code = usePendingInviteStore((state) => state.code);

  if (!code) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        leading={<IconBadge icon="link" tone="success" />}
        title={t('auth.invite.saved', { code })}
        subtitle={t('auth.invite.savedHint')}
        subtitleLineCount={0}
        action={
          isRemovable && (
            <IconButton
              variant="plain"
              tone="muted"
              icon="close"
              label={t('auth.invite.remove')}
              onPress={clearPendingInvite}
            />
          )
        }
      />
    </RowGroup>
  );
}
