import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LargeHeader, Screen } from '../../components/layout';
import { IconButton, SegmentedControl } from '../../components/ui';
import type { Exercise } from '../../hooks/queries/exercises';
import { FoodLibrary } from '../diet/FoodLibrary';
import { TemplateList } from '../programs/TemplateList';
import { ExerciseBrowser } from './browser/ExerciseBrowser';
import { CustomExerciseModal } from './CustomExerciseModal';

const SECTIONS = ['templates', 'exercises', 'foods'] as const;

export function LibraryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [section, setSection] =
    useState<(typeof SECTIONS)[number]>('templates');
  const [newExerciseName, setNewExerciseName] = useState<string | null>(null);
  const openExercise = useCallback(
    ({ id }: Exercise) =>
      navigation.navigate('ExerciseOverview', { exerciseId: id }),
    [navigation]
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <LargeHeader
            title={t('library.title')}
            trailing={
              section === 'exercises' && (
                <IconButton
                  icon="add"
                  label={t('library.form.createTitle')}
                  onPress={() => setNewExerciseName('')}
                />
              )
            }
          />
          <SegmentedControl
            accessibilityLabel={t('library.title')}
            options={SECTIONS.map((value) => ({
              value,
              label: t(`library.sections.${value}`),
            }))}
            value={section}
            onChange={setSection}
          />
        </>
      }
    >
      {section === 'templates' && <TemplateList />}
      {section === 'exercises' && (
        <ExerciseBrowser onPress={openExercise} onCreate={setNewExerciseName} />
      )}
      {section === 'foods' && <FoodLibrary />}
      <CustomExerciseModal
        isVisible={newExerciseName !== null}
        initialName={newExerciseName ?? ''}
        onSaved={openExercise}
        onClose={() => setNewExerciseName(null)}
      />
    </Screen>
  );
}
