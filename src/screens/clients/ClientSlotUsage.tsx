import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/ui';
import { useClients } from '../../hooks/queries/clients';
import { spacing } from '../../theme';

/** Shows nothing on a paid tier, and on a lapsed one that is over the limit. */
export function ClientSlotUsage() {
  const { t } = useTranslation();
  const { data: roster } = useClients();

  if (!roster?.clientLimit || roster.usedSlotCount > roster.clientLimit) {
    return null;
  }
  return (
    <AppText variant="small" tone="muted" align="center" style={styles.text}>
      {t('clients.roster.slotsUsed', {
        used: roster.usedSlotCount,
        limit: roster.clientLimit,
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { paddingVertical: spacing.sm },
});
