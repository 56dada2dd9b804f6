import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Column, IconBadge } from '../../../components/ui';
import { radii, spacing, toneColors } from '../../../theme';
import type { WorkoutSession } from '../../../types/liveSession';
import { formatLongDate } from '../../../utils/dates';
import { formatSessionTitle } from '../../../utils/session/sessionText';
import { joinDetails } from '../../../utils/text';

export function SummaryHeading({
  session,
  isOwnSession,
}: {
  session: WorkoutSession;
  isOwnSession: boolean;
}) {
  const { t } = useTranslation();
  const count = session.records.length;
  const tone = count > 0 ? 'warning' : 'success';
  const ringStyle = [
    styles.ring,
    { backgroundColor: `${toneColors[tone].foreground}14` },
  ];
  const details = [
    !isOwnSession && session.athleteName,
    formatSessionTitle(session.title),
    formatLongDate(session.localDate),
  ];

  return (
    <Column gap="xs" align="center" style={styles.heading}>
      <View style={ringStyle}>
        <View style={ringStyle}>
          <IconBadge
            icon={count > 0 ? 'trophy' : 'checkmark-done'}
            tone={tone}
            size={76}
          />
        </View>
      </View>
      <AppText role="heading" variant="title" align="center">
        {count > 0
          ? t('session.summary.records', { count })
          : t('session.summary.complete')}
      </AppText>
      <AppText tone="secondary" align="center">
        {joinDetails(details)}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.sm },
  ring: { padding: 10, borderRadius: radii.pill },
});
