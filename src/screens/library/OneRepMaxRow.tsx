import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, ListRow } from '../../components/ui';
import type { OneRepMax } from '../../hooks/queries/oneRepMaxes';
import { useUnits } from '../../hooks/useCurrentUser';
import { formatOneRepMaxOrigin, formatOneRepMaxWeight } from './oneRepMaxText';

type OneRepMaxRowProps = {
  title: string;
  leading: ReactNode;
  oneRepMax: OneRepMax | undefined;
  onPress?: () => void;
};

export function OneRepMaxRow({ oneRepMax, ...rowProps }: OneRepMaxRowProps) {
  const { t } = useTranslation();
  const unit = useUnits();

  return (
    <ListRow
      {...rowProps}
      hasChevron={Boolean(rowProps.onPress)}
      subtitle={
        oneRepMax
          ? formatOneRepMaxOrigin(oneRepMax)
          : t('library.oneRepMax.none')
      }
      subtitleTone={oneRepMax?.isOutdated ? 'warning' : 'secondary'}
      trailing={
        oneRepMax && (
          <AppText variant="bodyStrong">
            {formatOneRepMaxWeight(oneRepMax, unit)}
          </AppText>
        )
      }
    />
  );
}
