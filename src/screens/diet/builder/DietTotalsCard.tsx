import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Card,
  Column,
  ProgressBar,
  Row,
  StatFigure,
  Tag,
  TextLink,
} from '../../../components/ui';
import { getProteinShortfall } from '../../../utils/dietPlans';
import { formatNumber } from '../../../utils/numbers';
import { DietTargetsSheet } from './DietTargetsSheet';
import type { DietEditor } from './useDietEditor';

const ENERGY_TOLERANCE = 0.05;

type TargetFigureProps = {
  label: string;
  unit: string;
  target: number;
  /** Null before there is a plan, when only the target shows. */
  total: number | null;
  isOnTarget: boolean;
};

function TargetFigure({
  label,
  unit,
  target,
  total,
  isOnTarget,
}: TargetFigureProps) {
  const { t } = useTranslation();

  return (
    <Column gap="xs" style={styles.figure}>
      <StatFigure
        label={label}
        value={formatNumber(total ?? target)}
        unit={
          total === null
            ? unit
            : t('diet.builder.ofTarget', { target: formatNumber(target), unit })
        }
      />
      {total !== null && (
        <ProgressBar
          label={label}
          progress={total / target}
          tone={isOnTarget ? 'success' : 'warning'}
        />
      )}
    </Column>
  );
}

export function DietTotalsCard({ editor }: { editor: DietEditor }) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { diet, hasPlan, targets, totals } = editor;
  const { profile } = diet;

  return (
    <Card>
      <Row gap="lg" isWrapping>
        <TargetFigure
          label={t(hasPlan ? 'diet.energy' : 'diet.targets.energyField')}
          unit={t('diet.kcalUnit')}
          target={targets.kcal}
          total={hasPlan ? totals.kcal : null}
          isOnTarget={
            Math.abs(totals.kcal / targets.kcal - 1) <= ENERGY_TOLERANCE
          }
        />
        <TargetFigure
          label={t(hasPlan ? 'diet.protein' : 'diet.targets.proteinField')}
          unit={t('diet.gramUnit')}
          target={targets.proteinG}
          total={hasPlan ? totals.proteinG : null}
          isOnTarget={
            getProteinShortfall(totals.proteinG, targets.proteinG) === 0
          }
        />
      </Row>
      <Row gap="sm" justify="space-between" isWrapping>
        <Row gap="xs" isWrapping style={styles.tags}>
          {profile && <Tag label={t(`enums.dietType.${profile.dietType}`)} />}
          {profile?.allergens.map((allergen) => (
            <Tag
              key={allergen}
              tone="danger"
              label={t('diet.builder.withoutAllergen', {
                allergen: t(`enums.allergen.${allergen}`).toLowerCase(),
              })}
            />
          ))}
        </Row>
        {(profile !== null || !diet.isReadOnly) && (
          <TextLink
            label={t(profile ? 'diet.targets.link' : 'diet.targets.editLink')}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </Row>
      <DietTargetsSheet
        isVisible={isSheetVisible}
        editor={editor}
        onClose={() => setIsSheetVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Each figure starts from its text's width, so the longer energy line does not wrap.
  figure: { flexGrow: 1 },
  tags: { flexShrink: 1 },
});
