import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, Screen } from '../../../components/layout';
import { Button, Row, useSnackbar } from '../../../components/ui';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { Program } from '../../../types/programs';
import { getCurrentWeekIndex } from '../../../utils/programs/programText';
import { countTrainingDays } from '../../../utils/programs/publishReview';
import { isSaveConflict } from '../../../utils/programs/saveConflicts';
import { DraftRationaleCard } from '../../drafts/DraftRationaleCard';
import { ProgramSkeleton } from '../prescription/ProgramSkeleton';
import { ProgramWeekTabs } from '../prescription/ProgramWeekTabs';
import { usePrescriptionLookup } from '../prescription/usePrescriptionLookup';
import { useSheetState } from '../useSheetState';
import { BuilderHeader } from './BuilderHeader';
import type { BuilderSheet, EditWeeks } from './builderSheet';
import { BuilderWeekView } from './BuilderWeekView';
import { EditSheets } from './EditSheets';
import { ProgramSheets } from './ProgramSheets';
import { useBuilderDocument } from './useBuilderDocument';
import { useSaveOnLeave } from './useSaveOnLeave';

type ProgramEditorProps = { program: Program; initialSheet?: BuilderSheet };

export function ProgramEditor({ program, initialSheet }: ProgramEditorProps) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const builder = useBuilderDocument(program);
  const { document, edit, save } = builder;
  const { weeks, pctCap } = document;
  const { athleteId, isTemplate } = program;
  const lookupQuery = usePrescriptionLookup(program.unit, {
    athleteId,
    pctCap,
  });
  const { sheet, key, isVisible, open, close } = useSheetState(initialSheet);
  const disableSaveOnLeave = useSaveOnLeave(program, save);

  // A revision opens on the week that is being trained.
  const [selectedWeekIndex, setSelectedWeekIndex] = useState(
    getCurrentWeekIndex(program)
  );
  const [isRepeatEnabled, setIsRepeatEnabled] = useState(true);
  const weekIndex = Math.min(selectedWeekIndex, weeks.length - 1);
  const isRepeated = isRepeatEnabled && weekIndex === 0;

  const editWeeks = useCallback<EditWeeks>(
    (transform) =>
      edit((current) => ({ ...current, weeks: transform(current.weeks) })),
    [edit]
  );

  function saveThen(action: () => void) {
    save().then(action, (error: unknown) =>
      isSaveConflict(error, program)
        ? open({ type: 'conflict' })
        : showSnackbar(
            t('programs.builder.saveFailed', { reason: getErrorMessage(error) })
          )
    );
  }

  const sheetProps = { isVisible, onClose: close, openSheet: open, program };
  const publishLabel =
    program.clientId || program.revisionOfId ? 'publish' : 'start';

  return (
    <Screen
      header={
        <>
          <BuilderHeader program={program} builder={builder} openSheet={open} />
          <ProgramWeekTabs
            weekCount={weeks.length}
            weekIndex={weekIndex}
            onChange={setSelectedWeekIndex}
          />
        </>
      }
      footer={
        <Row>
          <Button
            isFlexible
            variant="secondary"
            label={t(isTemplate ? 'common.save' : 'programs.builder.saveDraft')}
            isLoading={builder.isSaving}
            onPress={() =>
              saveThen(() => showSnackbar(t('programs.builder.saved')))
            }
          />
          <Button
            isFlexible
            label={t(
              `programs.builder.${isTemplate ? 'assign' : publishLabel}`
            )}
            isDisabled={countTrainingDays(weeks) === 0 || builder.isSaving}
            onPress={() =>
              isTemplate
                ? saveThen(() => open({ type: 'assign' }))
                : open({ type: 'publish' })
            }
          />
        </Row>
      }
    >
      {program.rationale !== null && (
        <DraftRationaleCard programId={program.id} />
      )}
      <QueryState query={lookupQuery} skeleton={<ProgramSkeleton />}>
        {(lookup) => (
          <>
            <BuilderWeekView
              weeks={weeks}
              address={{ weekIndex, isRepeated }}
              lookup={lookup}
              editWeeks={editWeeks}
              openSheet={open}
            />
            {sheet &&
              ('address' in sheet ? (
                <EditSheets
                  key={key}
                  {...sheetProps}
                  sheet={sheet}
                  weeks={weeks}
                  lookup={lookup}
                  editWeeks={editWeeks}
                  onSelectWeek={setSelectedWeekIndex}
                  onToggleRepeat={() => setIsRepeatEnabled(!isRepeatEnabled)}
                />
              ) : (
                <ProgramSheets
                  key={key}
                  {...sheetProps}
                  sheet={sheet}
                  builder={builder}
                  lookup={lookup}
                  saveThen={saveThen}
                  onDeleted={disableSaveOnLeave}
                />
              ))}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
