import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Column,
  FieldFrame,
  Row,
  Touchable,
} from '../../../components/ui';
import { colors, radii, sizes } from '../../../theme';

const RPE_ROWS = [
  [null, 6, 6.5, 7, 7.5],
  [8, 8.5, 9, 9.5, 10],
];

type RpeSelectorProps = {
  value: number | null;
  onChange: (rpe: number | null) => void;
};

export function RpeSelector({ value, onChange }: RpeSelectorProps) {
  const { t } = useTranslation();

  return (
    <FieldFrame label={t('session.set.rpe')} hint={t('session.set.rpeHint')}>
      <Column role="radiogroup" aria-label={t('session.set.rpe')} gap="xs">
        {RPE_ROWS.map((options, index) => (
          <Row key={index} gap="xs">
            {options.map((rpe) => (
              <Touchable
                key={String(rpe)}
                role="radio"
                aria-checked={rpe === value}
                aria-label={
                  rpe === null
                    ? t('session.set.noRpe')
                    : t('session.set.rpeOption', { rpe })
                }
                onPress={() => onChange(rpe)}
                style={[styles.option, rpe === value && styles.selected]}
              >
                <AppText
                  variant="bodyStrong"
                  tone={rpe === value ? 'inverse' : 'secondary'}
                >
                  {rpe ?? '–'}
                </AppText>
              </Touchable>
            ))}
          </Row>
        ))}
      </Column>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
  selected: { backgroundColor: colors.white },
});
