import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Icon,
  IconButton,
  Row,
  Touchable,
} from '../../../components/ui';
import { radii, sizes, spacing } from '../../../theme';
import type { CalendarMode } from './calendarRange';

type CalendarHeaderProps = {
  mode: CalendarMode;
  selectedDay: Date;
  onToggleMode: () => void;
  onShift: (direction: 1 | -1) => void;
  onAdd: () => void;
};

export function CalendarHeader({
  mode,
  selectedDay,
  onToggleMode,
  onShift,
  onAdd,
}: CalendarHeaderProps) {
  const { t } = useTranslation();
  const month = format(
    selectedDay,
    isThisYear(selectedDay) ? 'MMMM' : 'MMM yyyy'
  );

  return (
    <Row gap="none">
      <View style={styles.titleArea}>
        <Touchable
          aria-label={t(
            mode === 'week' ? 'schedule.showMonth' : 'schedule.showWeek',
            { month }
          )}
          onPress={onToggleMode}
          style={styles.title}
        >
          <AppText
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            style={styles.month}
          >
            {month}
          </AppText>
          <Icon
            name={mode === 'week' ? 'chevron-down' : 'chevron-up'}
            tone="secondary"
          />
        </Touchable>
      </View>
      <IconButton
        icon="chevron-back"
        variant="plain"
        label={t(`schedule.previous.${mode}`)}
        onPress={() => onShift(-1)}
      />
      <IconButton
        icon="chevron-forward"
        variant="plain"
        label={t(`schedule.next.${mode}`)}
        onPress={() => onShift(1)}
      />
      <IconButton
        icon="add"
        variant="primary"
        label={t('schedule.addSession')}
        onPress={onAdd}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  titleArea: { flex: 1, flexDirection: 'row' },
  title: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.tag,
  },
  month: { flexShrink: 1 },
});
