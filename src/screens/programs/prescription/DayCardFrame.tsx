import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Card,
  Column,
  Icon,
  Row,
  Touchable,
} from '../../../components/ui';
import { radii, spacing } from '../../../theme';
import type { BuilderDay } from '../../../utils/programs/builderDocument';
import {
  formatDayHeading,
  formatDaySummary,
} from '../../../utils/programs/prescriptionText';

type DayCardFrameProps = {
  day: BuilderDay;
  dayIndex: number;
  isExpanded: boolean;
  onToggle: () => void;
  /** Content that is not interactive, such as a due date. */
  badge?: ReactNode;
  /** Buttons that replace the chevron while the card is expanded. */
  actions?: ReactNode;
  isInset?: boolean;
  children: ReactNode;
};

export function DayCardFrame({
  day,
  dayIndex,
  isExpanded,
  onToggle,
  badge,
  actions,
  isInset,
  children,
}: DayCardFrameProps) {
  const hasActions = isExpanded && Boolean(actions);

  return (
    <Card isInset={isInset} style={styles.card}>
      <Row gap="none">
        <Column isFlexible>
          <Touchable
            aria-expanded={isExpanded}
            onPress={onToggle}
            style={styles.toggle}
          >
            <Row gap="sm">
              <Column gap="none" isFlexible>
                <AppText variant="heading" numberOfLines={2}>
                  {formatDayHeading(dayIndex, day.title)}
                </AppText>
                <AppText variant="small" tone="secondary">
                  {formatDaySummary(day.exercises)}
                </AppText>
              </Column>
              {badge}
              {!hasActions && (
                <Icon
                  name={isExpanded ? 'chevron-up' : 'chevron-down'}
                  tone="secondary"
                />
              )}
            </Row>
          </Touchable>
        </Column>
        {hasActions && (
          <Row gap="none" style={styles.actions}>
            {actions}
          </Row>
        )}
      </Row>
      {isExpanded && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0, paddingHorizontal: spacing.md },
  toggle: { paddingVertical: spacing.md, borderRadius: radii.control },
  actions: { marginRight: -spacing.sm },
});
