import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Row } from '../../../components/ui';
import { useUnits } from '../../../hooks/useCurrentUser';
import { colors, spacing } from '../../../theme';
import { calculatePlates } from '../../../utils/session/plates';
import { convertFromKg, convertToKg } from '../../../utils/weight';

/** Competition plates' colors, by the lightest plate that has each. */
const PLATE_STYLES = [
  { minKg: 20, height: 22, backgroundColor: '#5B9BE8' },
  { minKg: 15, height: 20, backgroundColor: colors.warning },
  { minKg: 10, height: 18, backgroundColor: colors.success },
  { minKg: 4, height: 15, backgroundColor: colors.white },
  { minKg: 0, height: 11, backgroundColor: colors.textSecondary },
];

export function PlateHint({ weightKg }: { weightKg: number }) {
  const { t } = useTranslation();
  const unit = useUnits();
  const plates = calculatePlates(convertFromKg(weightKg, unit), unit);
  if (!plates) return null;

  return (
    <Row gap="sm" justify="center" style={styles.hint}>
      <Row aria-hidden gap="xxs">
        {plates.map((plate, index) => {
          const style = PLATE_STYLES.find(
            ({ minKg }) => convertToKg(plate, unit) >= minKg
          );
          return (
            <View
              key={index}
              style={[
                styles.plate,
                {
                  height: style?.height,
                  backgroundColor: style?.backgroundColor,
                },
              ]}
            />
          );
        })}
      </Row>
      <AppText variant="small" tone="secondary" style={styles.text}>
        {plates.length > 0
          ? t('session.entry.plates', { plates: plates.join(' + ') })
          : t('session.entry.emptyBar')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  hint: { minHeight: 24, paddingHorizontal: spacing.sm },
  plate: { width: 6, borderRadius: 2 },
  text: { flexShrink: 1 },
});
