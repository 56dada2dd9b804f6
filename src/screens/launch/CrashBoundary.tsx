import { Component, type ReactNode } from 'react';

import { Screen } from '../../components/layout';
import { EmptyState } from '../../components/ui';
import { i18n } from '../../i18n';

type CrashBoundaryProps = { children: ReactNode };

/** Replaces a tree that threw while rendering, and mounts it afresh on request. */
export class CrashBoundary extends Component<
  CrashBoundaryProps,
  { hasCrashed: boolean }
> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon="alert-circle"
          tone="danger"
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}
          action={{
            label: i18n.t('common.crash.restart'),
            onPress: () => this.setState({ hasCrashed: false }),
          }}
        />
      </Screen>
    );
  }
}
