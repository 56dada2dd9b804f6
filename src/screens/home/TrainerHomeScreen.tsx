import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  LargeHeader,
  QueryState,
  Screen,
  ScreenList,
} from '../../components/layout';
import {
  Avatar,
  EmptyState,
  Row,
  RowGroupItem,
  SectionHeading,
  SkeletonBlock,
  SkeletonRows,
  Touchable,
} from '../../components/ui';
import { useActivityFeed } from '../../hooks/queries/activity';
import { useClients } from '../../hooks/queries/clients';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { radii, sizes, spacing } from '../../theme';
import { getFirstName } from '../../utils/clientNames';
import { formatLongDate } from '../../utils/dates';
import { ActivityRow } from './feed/ActivityRow';
import { buildFeedEntries } from './feed/feedEntries';
import { SummaryGroupRow } from './feed/SummaryGroupRow';
import { HomeOverview } from './HomeOverview';

function getDayPeriod(hour: number) {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}

function GreetingHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName } = useCurrentUser();
  const now = useCurrentMinute();

  return (
    <LargeHeader
      overline={formatLongDate(now)}
      title={t(`home.greeting.${getDayPeriod(now.getHours())}`, {
        name: getFirstName(displayName),
      })}
      trailing={
        <Touchable
          aria-label={t('home.openProfile')}
          onPress={() => navigation.navigate('Profile')}
          style={styles.avatar}
        >
          <Avatar name={displayName} />
        </Touchable>
      }
    />
  );
}

function HomeSkeleton() {
  return (
    <>
      <SkeletonBlock height={172} radius={radii.featured} />
      <Row>
        <SkeletonBlock height={sizes.button} radius={radii.pill} isFlexible />
        <SkeletonBlock height={sizes.button} radius={radii.pill} isFlexible />
      </Row>
      <SkeletonRows count={4} />
    </>
  );
}

export function TrainerHomeScreen() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const rosterQuery = useClients();
  const feedQuery = useActivityFeed();
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const entries = buildFeedEntries(feedQuery.data ?? [], expandedIds);

  function loadOlderEvents() {
    if (feedQuery.hasNextPage && !feedQuery.isFetching && !feedQuery.isError) {
      void feedQuery.fetchNextPage();
    }
  }

  const feedFooter = (
    <QueryState
      query={feedQuery}
      isCompact
      isEmpty={(items) => items.length === 0}
      empty={
        <EmptyState
          icon="pulse"
          title={t('home.activity.emptyTitle')}
          message={t('home.activity.emptyMessage')}
          isCompact
        />
      }
    >
      {() => feedQuery.isFetchingNextPage && <SkeletonRows count={1} />}
    </QueryState>
  );

  return (
    <Screen header={<GreetingHeader />} isScrollable={false}>
      <QueryState query={rosterQuery} skeleton={<HomeSkeleton />}>
        {({ items: clients }) => (
          <ScreenList
            header={
              <>
                <HomeOverview clients={clients} />
                <SectionHeading title={t('home.activity.title')} />
              </>
            }
            data={entries}
            keyExtractor={({ events }) => events[0].id}
            renderItem={({ item: { events, record }, index }) => (
              <RowGroupItem index={index} count={entries.length}>
                {events.length > 1 ? (
                  <SummaryGroupRow
                    events={events}
                    onExpand={() =>
                      setExpandedIds([...expandedIds, events[0].id])
                    }
                  />
                ) : (
                  <ActivityRow event={events[0]} record={record} />
                )}
              </RowGroupItem>
            )}
            ListFooterComponent={feedFooter}
            ListFooterComponentStyle={
              entries.length > 0 ? styles.feedFooter : undefined
            }
            onEndReached={loadOlderEvents}
            onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.pill },
  feedFooter: { marginTop: spacing.gap },
});
