import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryState, ScreenList } from '../../../components/layout';
import {
  EmptyState,
  RowGroupItem,
  SectionLabel,
  SkeletonRows,
} from '../../../components/ui';
import {
  type Exercise,
  useExerciseLibrary,
  useRecentExercises,
} from '../../../hooks/queries/exercises';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { spacing } from '../../../theme';
import {
  type ExerciseFilter,
  searchExercises,
} from '../../../utils/exerciseSearch';
import type { InjuryAreas } from '../injuryConflicts';
import { ExerciseFilters } from './ExerciseFilters';
import { ExerciseRow } from './ExerciseRow';

const MAX_RECENT_ROW_COUNT = 8;
const EMPTY_FILTER: ExerciseFilter = { text: '', muscle: null, equipment: [] };

type Section = 'recent' | 'all' | 'results';

function createRows(section: Section, exercises: Exercise[]) {
  return exercises.map((exercise, index) => ({
    section,
    exercise,
    index,
    count: exercises.length,
  }));
}

type ExerciseBrowserProps = {
  /** The athlete whose recent exercises come first. Defaults to the current user. */
  userId?: string;
  initialFilter?: Partial<ExerciseFilter>;
  loadType?: Exercise['loadType'];
  /** Exercises that load one of these areas carry a warning. */
  injuryAreas?: InjuryAreas;
  selectedIds?: readonly string[];
  onPress: (exercise: Exercise) => void;
  onShowDetails?: (exercise: Exercise) => void;
  onCreate: (name: string) => void;
};

/** The search field, filters and list. It fills a `Screen` that does not scroll. */
export function ExerciseBrowser({
  userId,
  initialFilter,
  loadType,
  injuryAreas,
  selectedIds = [],
  onPress,
  onShowDetails,
  onCreate,
}: ExerciseBrowserProps) {
  const { t } = useTranslation();
  const currentUserId = useCurrentUser().id;
  const athleteId = userId ?? currentUserId;
  const libraryQuery = useExerciseLibrary();
  const exercises = libraryQuery.data?.exercises;
  const recentIds = useRecentExercises(athleteId, athleteId === currentUserId)
    .data?.exerciseIds;
  const [filter, setFilter] = useState({ ...EMPTY_FILTER, ...initialFilter });
  const isFiltered = filter.muscle !== null || filter.equipment.length > 0;

  const rows = useMemo(() => {
    const candidates = (exercises ?? []).filter(
      (exercise) => !loadType || exercise.loadType === loadType
    );
    const results = searchExercises(candidates, filter, recentIds ?? []);
    if (filter.text.trim()) {
      return createRows('results', results);
    }
    const recentCount = results
      .slice(0, MAX_RECENT_ROW_COUNT)
      .filter(({ id }) => recentIds?.includes(id)).length;
    return [
      ...createRows('recent', results.slice(0, recentCount)),
      ...createRows('all', results.slice(recentCount)),
    ];
  }, [exercises, loadType, filter, recentIds]);

  const emptyAction = isFiltered
    ? {
        label: t('library.browser.clearFilters'),
        onPress: () => setFilter({ ...EMPTY_FILTER, text: filter.text }),
      }
    : {
        label: t('library.browser.createNamed'),
        onPress: () => onCreate(filter.text.trim()),
      };

  return (
    <>
      <ExerciseFilters
        filter={filter}
        resultCount={rows.length}
        onChange={(changes) => setFilter({ ...filter, ...changes })}
      />
      <QueryState query={libraryQuery} skeleton={<SkeletonRows count={7} />}>
        {() => (
          <ScreenList
            // A new filter starts the list from its first row.
            key={JSON.stringify(filter)}
            data={rows}
            keyExtractor={({ exercise }) => exercise.id}
            windowSize={5}
            onRefresh={libraryQuery.refetch}
            ListEmptyComponent={
              <EmptyState
                isCompact
                icon="search"
                title={t('library.browser.emptyTitle')}
                message={t(
                  isFiltered
                    ? 'library.browser.emptyFiltered'
                    : 'library.browser.emptyMessage'
                )}
                action={emptyAction}
              />
            }
            renderItem={({
              item: { section, exercise, index, count },
              index: rowIndex,
            }) => (
              <>
                {index === 0 && (
                  <View
                    style={[styles.label, rowIndex > 0 && styles.laterLabel]}
                  >
                    <SectionLabel
                      title={t(`library.browser.${section}`)}
                      detail={String(count)}
                    />
                  </View>
                )}
                <RowGroupItem index={index} count={count}>
                  <ExerciseRow
                    exercise={exercise}
                    injuryAreas={injuryAreas}
                    selectionNumber={selectedIds.indexOf(exercise.id) + 1}
                    onPress={onPress}
                    onShowDetails={onShowDetails}
                  />
                </RowGroupItem>
              </>
            )}
          />
        )}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingBottom: spacing.sm },
  laterLabel: { paddingTop: spacing.md },
});
