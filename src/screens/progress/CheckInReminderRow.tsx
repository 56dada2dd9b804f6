import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconBadge, ListRow, RowGroup } from '../../components/ui';
import { useBodyTrends } from '../../hooks/queries/progress';
import { useCurrentUser } from '../../hooks/useCurrentUser';

/** Renders nothing unless a check-in is known to be due. */
export function CheckInReminderRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useBodyTrends(useCurrentUser().id);

  if (!data?.isCheckInDue) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        title={t('progress.checkIn.reminderTitle')}
        subtitle={
          data.daysSinceCheckIn === null
            ? t('progress.checkIn.reminderFirst')
            : t('progress.checkIn.reminderSince', {
                count: data.daysSinceCheckIn,
              })
        }
        leading={<IconBadge icon="body" />}
        onPress={() => navigation.navigate('CheckInForm')}
      />
    </RowGroup>
  );
}
