import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Button } from '../../components/ui';
import type { LiveSession } from '../../types/liveSession';
import { formatRelativeDate, formatTime } from '../../utils/dates';
import { formatSessionTitle } from '../../utils/session/sessionText';
import { countSets } from '../../utils/session/setOrder';
import { TodayCardLayout } from './TodayCardLayout';

export function OpenSessionCard({ session }: { session: LiveSession }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { loggedCount, totalCount } = countSets(session);

  return (
    <TodayCardLayout
      overline={t('session.today.inProgress')}
      title={formatSessionTitle(session.title)}
      action={
        <Button
          label={t('session.today.resume')}
          icon="play"
          variant="white"
          onPress={() =>
            navigation.navigate('LiveSession', { sessionId: session.id })
          }
        />
      }
    >
      <AppText>
        {t('session.live.progress', { logged: loggedCount, count: totalCount })}
      </AppText>
      <AppText variant="small" tone="secondary">
        {`${formatRelativeDate(session.startedAt)}, ${formatTime(session.startedAt)}`}
      </AppText>
    </TodayCardLayout>
  );
}
