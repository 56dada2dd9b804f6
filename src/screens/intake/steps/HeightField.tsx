import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Column,
  FieldFrame,
  NumberField,
  Row,
  SegmentedControl,
} from '../../../components/ui';
import { roundHalfUp } from '../../../utils/numbers';

const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;

type ImperialHeight = { feet: number | null; inches: number | null };

function convertToImperial(
  heightCm: number | null | undefined
): ImperialHeight {
  if (!heightCm) {
    return { feet: null, inches: null };
  }
  const totalInches = Math.round(heightCm / CM_PER_INCH);
  return {
    feet: Math.floor(totalInches / INCHES_PER_FOOT),
    inches: totalInches % INCHES_PER_FOOT,
  };
}

type HeightFieldProps = {
  valueCm: number | null | undefined;
  onChange: (valueCm: number | null) => void;
  error?: string;
};

export function HeightField({ valueCm, onChange, error }: HeightFieldProps) {
  const { t } = useTranslation();
  // Null while the height is entered in centimetres.
  const [imperialHeight, setImperialHeight] = useState<ImperialHeight | null>(
    null
  );

  function changeImperialHeight({ feet, inches }: ImperialHeight) {
    setImperialHeight({ feet, inches });
    onChange(
      feet === null
        ? null
        : roundHalfUp((feet * INCHES_PER_FOOT + (inches ?? 0)) * CM_PER_INCH, 1)
    );
  }

  return (
    <FieldFrame label={t('intake.body.height')} error={error}>
      <Row gap="sm">
        <Row isFlexible gap="sm">
          {imperialHeight ? (
            <>
              <NumberField
                isFlexible
                isInteger
                isLabelHidden
                label={t('intake.body.feet')}
                unit={t('intake.body.feetUnit')}
                value={imperialHeight.feet}
                onChange={(feet) =>
                  changeImperialHeight({ ...imperialHeight, feet })
                }
              />
              <NumberField
                isFlexible
                isLabelHidden
                label={t('intake.body.inches')}
                unit={t('intake.body.inchesUnit')}
                value={imperialHeight.inches}
                onChange={(inches) =>
                  changeImperialHeight({ ...imperialHeight, inches })
                }
              />
            </>
          ) : (
            <NumberField
              isFlexible
              isLabelHidden
              label={t('intake.body.height')}
              unit={t('intake.body.centimetres')}
              value={valueCm}
              onChange={onChange}
            />
          )}
        </Row>
        <Column style={styles.unitControl}>
          <SegmentedControl
            role="radio"
            accessibilityLabel={t('intake.body.heightUnit')}
            options={[
              { value: 'metric', label: t('intake.body.centimetres') },
              { value: 'imperial', label: t('intake.body.feetAndInches') },
            ]}
            value={imperialHeight ? 'imperial' : 'metric'}
            onChange={(system) =>
              setImperialHeight(
                system === 'imperial' ? convertToImperial(valueCm) : null
              )
            }
          />
        </Column>
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  unitControl: { width: 136 },
});
