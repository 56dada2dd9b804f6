import { useTranslation } from 'react-i18next';
import type { StyleProp, TextStyle } from 'react-native';

import { AppText } from '../../components/ui';
import type { SessionEntry, SetRow } from '../../types/liveSession';
import { getSetNumber } from '../../utils/session/setOrder';

const KIND_TONES = {
  working: 'secondary',
  warm_up: 'warning',
  drop: 'accent',
  failure: 'danger',
} as const;

type SetBadgeProps = {
  entry: SessionEntry;
  row: SetRow;
  style: StyleProp<TextStyle>;
};

/** The number of a working set, or the initial of any other kind. */
export function SetBadge({ entry, row, style }: SetBadgeProps) {
  const { t } = useTranslation();

  return (
    <AppText
      variant="bodyStrong"
      tone={KIND_TONES[row.kind]}
      align="center"
      maxFontSizeMultiplier={1.3}
      style={style}
    >
      {t(`session.set.badge.${row.kind}`, { number: getSetNumber(entry, row) })}
    </AppText>
  );
}
