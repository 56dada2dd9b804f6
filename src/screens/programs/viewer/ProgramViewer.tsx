import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, Screen, StackHeader } from '../../../components/layout';
import {
  Banner,
  Button,
  IconButton,
  Row,
  useSnackbar,
} from '../../../components/ui';
import {
  useProgramWorkouts,
  useReviseProgram,
} from '../../../hooks/queries/programs';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { RootNavigation } from '../../../navigation/types';
import type { Program } from '../../../types/programs';
import {
  formatProgramPosition,
  getCurrentWeekIndex,
} from '../../../utils/programs/programText';
import { joinDetails } from '../../../utils/text';
import { MedicalDisclaimerGate } from '../../intake/MedicalDisclaimerGate';
import { ProgramSkeleton } from '../prescription/ProgramSkeleton';
import { ProgramWeekTabs } from '../prescription/ProgramWeekTabs';
import { usePrescriptionLookup } from '../prescription/usePrescriptionLookup';
import { useSheetState } from '../useSheetState';
import { type ViewerSheet, ViewerSheets } from './ViewerSheets';
import { ViewerWeek } from './ViewerWeek';

type ProgramViewerProps = {
  program: Program;
  initialDayId?: string;
  onRefresh: () => Promise<unknown>;
};

export function ProgramViewer({
  program,
  initialDayId,
  onRefresh,
}: ProgramViewerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const showSnackbar = useSnackbar();
  const user = useCurrentUser();
  const isAthlete = program.athleteId === user.id;
  const isPublished = program.status === 'published';
  const lookupQuery = usePrescriptionLookup(
    isAthlete ? user.units : program.unit
  );
  const workouts = useProgramWorkouts(program.id);
  const revising = useReviseProgram(program.id);
  const { sheet, key, isVisible, open, close } = useSheetState<ViewerSheet>();
  const [selectedWeekIndex, setSelectedWeekIndex] = useState(
    isPublished ? getCurrentWeekIndex(program) : 0
  );
  const weekIndex = Math.min(selectedWeekIndex, program.weeks - 1);
  const isReadOnly =
    !isAthlete && !program.canEdit && program.status !== 'archived';
  const Gate = isAthlete ? MedicalDisclaimerGate : Fragment;

  function openBuilder() {
    revising.mutate(undefined, {
      onSuccess: ({ id }) =>
        navigation.push('ProgramBuilder', { programId: id }),
      onError: (error) => showSnackbar(getErrorMessage(error)),
    });
  }

  return (
    <Screen
      onRefresh={() => Promise.all([onRefresh(), workouts.refetch()])}
      header={
        <>
          <StackHeader
            onBack={() => navigation.goBack()}
            title={program.title}
            subtitle={joinDetails([
              program.clientName ?? program.coachName,
              isPublished
                ? formatProgramPosition(program)
                : t(`enums.programStatus.${program.status}`),
            ])}
            trailing={
              <IconButton
                icon="ellipsis-horizontal"
                label={t('programs.options')}
                isDisabled={!lookupQuery.data}
                onPress={() => open('menu')}
              />
            }
          />
          <ProgramWeekTabs
            weekCount={program.weeks}
            weekIndex={weekIndex}
            onChange={setSelectedWeekIndex}
          />
        </>
      }
      footer={
        isPublished &&
        program.canEdit && (
          <Row>
            <Button
              isFlexible
              variant="secondary"
              icon="create-outline"
              label={t('common.edit')}
              isLoading={revising.isPending}
              onPress={openBuilder}
            />
            <Button
              isFlexible
              icon="logo-whatsapp"
              label={t('common.share')}
              isDisabled={!lookupQuery.data}
              onPress={() => open('share')}
            />
          </Row>
        )
      }
    >
      {isReadOnly && (
        <Banner
          icon="lock-closed"
          tone="neutral"
          title={t('programs.viewer.readOnly')}
        />
      )}
      <Gate>
        <QueryState query={lookupQuery} skeleton={<ProgramSkeleton />}>
          {(lookup) => (
            <>
              <ViewerWeek
                key={weekIndex}
                program={program}
                weekIndex={weekIndex}
                initialDayId={initialDayId}
                workouts={workouts.data ?? []}
                lookup={lookup}
              />
              {sheet && (
                <ViewerSheets
                  key={`sheet-${key}`}
                  sheet={sheet}
                  isVisible={isVisible}
                  onClose={close}
                  openSheet={open}
                  program={program}
                  weekIndex={weekIndex}
                  lookup={lookup}
                />
              )}
            </>
          )}
        </QueryState>
      </Gate>
    </Screen>
  );
}
