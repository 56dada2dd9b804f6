import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { QueryState } from '../../../components/layout';
import {
  AppText,
  Card,
  ExerciseThumbnail,
  ListRow,
  type Muscle,
  type MuscleIntensities,
  MuscleMap,
  MUSCLES,
  PillTabs,
  Row,
  RowGroup,
  SkeletonBlock,
  SkeletonRows,
} from '../../../components/ui';
import { useExerciseRecords } from '../../../hooks/queries/progress';
import { useUnits } from '../../../hooks/useCurrentUser';
import type { Schemas } from '../../../services/api/types';
import { muscleColors, radii } from '../../../theme';
import { formatRelativeDate } from '../../../utils/dates';
import { formatSetValues } from '../../../utils/session/sessionText';
import { NoWorkoutsState } from './NoWorkoutsState';

type PersonalRecord = Schemas['PersonalRecordResponse'];

const MAX_MAP_HEIGHT = 270;
const MAP_SHARE_OF_SCREEN = 0.32;
const RECENCIES = ['this_week', 'this_month', 'earlier'] as const;
const RECENCY_INTENSITIES = {
  this_week: 3,
  this_month: 2,
  earlier: 1,
} as const;

export function RecordsSection({ userId }: { userId: string }) {
  const { t } = useTranslation();

  return (
    <QueryState
      query={useExerciseRecords(userId)}
      skeleton={
        <>
          <SkeletonBlock height={MAX_MAP_HEIGHT} />
          <SkeletonRows />
        </>
      }
      isEmpty={({ items }) => items.length === 0}
      empty={
        <NoWorkoutsState
          userId={userId}
          icon="trophy"
          title={t('progress.records.emptyTitle')}
          message={t('progress.records.emptyMessage')}
        />
      }
    >
      {({ items }) => <RecordsByMuscle userId={userId} records={items} />}
    </QueryState>
  );
}

/** `records` is sorted newest first. */
function RecordsByMuscle({
  userId,
  records,
}: {
  userId: string;
  records: PersonalRecord[];
}) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [chosenMuscle, setChosenMuscle] = useState<Muscle>();
  const muscle = chosenMuscle ?? records[0]?.primaryMuscle;
  const muscleRecords = records.filter(
    (record) => record.primaryMuscle === muscle
  );
  const intensities: MuscleIntensities = {};
  for (const { primaryMuscle, recency } of records) {
    intensities[primaryMuscle] ??= RECENCY_INTENSITIES[recency];
  }

  return (
    <>
      <Card>
        <MuscleMap
          intensities={intensities}
          height={Math.min(MAX_MAP_HEIGHT, height * MAP_SHARE_OF_SCREEN)}
          onMusclePress={setChosenMuscle}
        />
        <Row justify="center" isWrapping>
          {RECENCIES.map((recency) => (
            <Row key={recency} gap="xs">
              <View
                style={[
                  styles.swatch,
                  {
                    backgroundColor: muscleColors[RECENCY_INTENSITIES[recency]],
                  },
                ]}
              />
              <AppText variant="small" tone="secondary">
                {t(`progress.records.recency.${recency}`)}
              </AppText>
            </Row>
          ))}
        </Row>
      </Card>
      <PillTabs
        accessibilityLabel={t('progress.records.muscleLabel')}
        options={MUSCLES.map((value) => ({
          value,
          label: t(`ui.muscles.${value}`),
        }))}
        value={muscle}
        onChange={setChosenMuscle}
      />
      <RowGroup>
        {muscleRecords.map((record) => (
          <RecordRow key={record.exerciseId} userId={userId} record={record} />
        ))}
        {muscleRecords.length === 0 && (
          <ListRow
            title={t('progress.records.noneForMuscle')}
            subtitle={t('progress.records.noneForMuscleMessage')}
            leading={<ExerciseThumbnail muscle={muscle} />}
          />
        )}
      </RowGroup>
    </>
  );
}

function RecordRow({
  userId,
  record,
}: {
  userId: string;
  record: PersonalRecord;
}) {
  const navigation = useNavigation();
  const units = useUnits();
  const { exerciseId } = record;

  return (
    <ListRow
      title={record.exerciseName}
      subtitle={formatRelativeDate(record.date)}
      leading={<ExerciseThumbnail muscle={record.primaryMuscle} />}
      trailing={
        <AppText variant="bodyStrong">
          {formatSetValues(record, record.loadType, units)}
        </AppText>
      }
      onPress={() =>
        navigation.navigate('ExerciseOverview', { exerciseId, userId })
      }
    />
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
});
