import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryState } from '../../../components/layout';
import {
  Banner,
  EmptyState,
  RowGroup,
  SectionHeading,
} from '../../../components/ui';
import { useCheckInPhotos, useCheckIns } from '../../../hooks/queries/checkIns';
import { useBodyTrends } from '../../../hooks/queries/progress';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { CheckInRow } from '../checkIns/CheckInRow';
import { PhotoPair } from '../photos/PhotoPair';
import { TrendBoard, TrendBoardSkeleton } from '../trends/TrendBoard';
import { describeBodyTrend } from '../trends/trendViews';

const RECENT_CHECK_IN_COUNT = 3;

type BodySectionProps = { userId: string; canCheckIn: boolean };

export function BodySection({ userId, canCheckIn }: BodySectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useCurrentUser();
  const checkInAction = {
    label: t('progress.checkIn.add'),
    onPress: () => navigation.navigate('CheckInForm', { userId }),
  };

  return (
    <QueryState
      query={useBodyTrends(userId)}
      skeleton={<TrendBoardSkeleton />}
      isEmpty={({ items }) => items.length === 0}
      empty={
        <EmptyState
          icon="body"
          title={t('progress.body.emptyTitle')}
          message={t(
            canCheckIn
              ? 'progress.body.emptyMessage'
              : 'progress.body.emptyCoachMessage'
          )}
          action={canCheckIn ? checkInAction : undefined}
          isCompact={viewer.id !== userId}
        />
      }
    >
      {({ items, bodyFatInputs }) => (
        <>
          <TrendBoard
            userId={userId}
            trends={items.map((item) => describeBodyTrend(item, viewer.units))}
          />
          {canCheckIn &&
            bodyFatInputs.some(
              (input) => !items.some(({ metric }) => metric === input)
            ) && (
              <Banner
                tone="neutral"
                title={t(
                  bodyFatInputs.includes('hip')
                    ? 'progress.body.bodyFatNeedsThree'
                    : 'progress.body.bodyFatNeedsTwo'
                )}
              />
            )}
          <FirstAndLatestPhotos userId={userId} />
          <RecentCheckIns userId={userId} />
        </>
      )}
    </QueryState>
  );
}

function FirstAndLatestPhotos({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <QueryState query={useCheckInPhotos(userId)} skeleton={null} isCompact>
      {({ items: [first, ...others] }) => {
        const latest = others.at(-1);
        return (
          first &&
          latest && (
            <>
              <SectionHeading
                title={t('progress.photos.title')}
                action={{
                  label: t('progress.photos.compare'),
                  onPress: () =>
                    navigation.navigate('PhotoComparison', { userId }),
                }}
              />
              <PhotoPair before={first} after={latest} />
            </>
          )
        );
      }}
    </QueryState>
  );
}

function RecentCheckIns({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionHeading
        title={t('progress.checkIn.listTitle')}
        action={{
          label: t('common.seeAll'),
          onPress: () => navigation.navigate('CheckInHistory', { userId }),
        }}
      />
      <QueryState query={useCheckIns(userId)} isCompact>
        {(checkIns) => (
          <RowGroup>
            {checkIns.slice(0, RECENT_CHECK_IN_COUNT).map((checkIn, index) => (
              <CheckInRow
                key={checkIn.id}
                checkIn={checkIn}
                previous={checkIns[index + 1]}
              />
            ))}
          </RowGroup>
        )}
      </QueryState>
    </>
  );
}
