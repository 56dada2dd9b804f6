import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../../../components/layout';
import { AppText, Button, ProgressBar } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { formatWeekdayDate } from '../../../utils/dates';
import { formatSessionTitle } from '../../../utils/session/sessionText';
import { countSets } from '../../../utils/session/setOrder';
import { ElapsedTime } from '../ElapsedTime';
import { useSessionControls, useSessionValue } from './liveSessionContext';

type LiveHeaderProps = { isFinishing: boolean; onFinish: () => void };

export function LiveHeader({ isFinishing, onFinish }: LiveHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const userId = useCurrentUser().id;
  const { isFinished, openOverlay } = useSessionControls();
  const session = useSessionValue((value) => value);
  if (!session) return null;

  const { loggedCount, totalCount } = countSets(session);
  const title = formatSessionTitle(session.title);

  function requestFinish() {
    if (loggedCount === 0) openOverlay({ type: 'discard' });
    else if (loggedCount < totalCount) openOverlay({ type: 'finish' });
    else onFinish();
  }

  return (
    <>
      <StackHeader
        align="left"
        backKind={isFinished ? 'back' : 'minimize'}
        onBack={navigation.goBack}
        title={
          session.userId === userId
            ? title
            : `${session.athleteName} · ${title}`
        }
        trailing={
          isFinished ? (
            <Button
              label={t('common.done')}
              isCompact
              onPress={navigation.goBack}
            />
          ) : (
            <Button
              label={t('session.live.finish')}
              isCompact
              isDisabled={!isOnline}
              isLoading={isFinishing}
              onPress={requestFinish}
            />
          )
        }
      >
        <AppText
          variant="small"
          tone="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {isFinished ? (
            formatWeekdayDate(session.startedAt)
          ) : (
            <ElapsedTime startedAt={session.startedAt} />
          )}
          {` · ${t('session.live.progress', { logged: loggedCount, count: totalCount })}`}
        </AppText>
      </StackHeader>
      <ProgressBar
        progress={loggedCount / totalCount}
        label={t('session.live.progressLabel')}
        tone="success"
      />
    </>
  );
}
