import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Column, EmptyState, SkeletonRows } from '../ui';
import { OfflineContext } from './OfflineContext';

/** The part of a TanStack Query result that decides what is drawn. */
export type QueryLike<Data> = {
  data: Data | undefined;
  isError: boolean;
  isFetching: boolean;
  refetch: () => unknown;
};

type QueryStateProps<Data> = {
  query: QueryLike<Data>;
  children: (data: Data) => ReactNode;
  skeleton?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  /** Replaces the general explanation of a failed load. */
  errorMessage?: string;
  /** Smaller error and offline states, for one block of a screen. */
  isCompact?: boolean;
};

/** Draws a query's loading, offline, error or empty state, or else its data. */
export function QueryState<Data>({
  query,
  children,
  skeleton = <SkeletonRows />,
  isEmpty,
  empty,
  errorMessage,
  isCompact = false,
}: QueryStateProps<Data>) {
  const { t } = useTranslation();
  const isOffline = useContext(OfflineContext);
  const retryAction = {
    label: t('common.retry'),
    onPress: () => void query.refetch(),
  };

  if (query.data !== undefined) {
    return (
      <>
        {query.isError && !isOffline && (
          <Banner title={t('ui.refreshFailed')} action={retryAction} />
        )}
        {isEmpty?.(query.data) ? empty : children(query.data)}
      </>
    );
  }
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="warning"
        title={t('ui.offlineTitle')}
        message={t('ui.offlineMessage')}
        isCompact={isCompact}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t('ui.loadFailedTitle')}
        message={errorMessage ?? t('ui.loadFailedMessage')}
        action={{ ...retryAction, isLoading: query.isFetching }}
        isCompact={isCompact}
      />
    );
  }
  return (
    <Column
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('ui.loading')}
    >
      {skeleton}
    </Column>
  );
}
