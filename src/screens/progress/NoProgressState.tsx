import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/ui';

type NoProgressStateProps = { client: { name: string; isDeleted: boolean } };

/** For a client without an account: still invited, or deleted. */
export function NoProgressState({ client }: NoProgressStateProps) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="stats-chart"
      title={t('progress.report.notJoinedTitle')}
      message={
        client.isDeleted
          ? t('progress.report.deletedMessage')
          : t('progress.report.notJoinedMessage', { name: client.name })
      }
      isCompact
    />
  );
}
