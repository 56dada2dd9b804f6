import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldFrame, Icon, Row, Touchable } from '../../../components/ui';
import { colors, radii } from '../../../theme';

// White text has a contrast of at least 4.5:1 on each.
const BRAND_COLORS = [
  ['rust', '#C2481C'],
  ['red', '#B91C1C'],
  ['pink', '#BE185D'],
  ['violet', '#6D28D9'],
  ['blue', '#1D4ED8'],
  ['ocean', '#0369A1'],
  ['teal', '#0F766E'],
  ['green', '#3F7D20'],
  ['ochre', '#A16207'],
  ['slate', '#475569'],
] as const;
const SWATCH_ROWS = [BRAND_COLORS.slice(0, 5), BRAND_COLORS.slice(5)];

type BrandColorFieldProps = {
  value: string;
  onChange: (color: string) => void;
};

export function BrandColorField({ value, onChange }: BrandColorFieldProps) {
  const { t } = useTranslation();

  return (
    <FieldFrame label={t('progress.branding.color')}>
      {SWATCH_ROWS.map((swatches, index) => (
        <Row key={index} gap="sm">
          {swatches.map(([name, color]) => (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`progress.branding.colors.${name}`)}
              aria-checked={color === value}
              onPress={() => onChange(color)}
              style={[
                styles.swatch,
                color === value && styles.selected,
                { backgroundColor: color },
              ]}
            >
              {color === value && <Icon name="checkmark" size={22} />}
            </Touchable>
          ))}
        </Row>
      ))}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flex: 1,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.white },
});
