import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Card,
  Column,
  getMuscleIntensities,
  Icon,
  MuscleMap,
  Row,
  useSnackbar,
} from '../../../components/ui';
import type { Exercise } from '../../../hooks/queries/exercises';
import { useDevice } from '../../../hooks/useDevice';
import { formatInjuryAreas } from '../injuryConflicts';

const MUSCLE_MAP_HEIGHT = 148;
const VIDEO_SEARCH_URL = 'https://www.youtube.com/results?search_query=';

function LabelledValue({ label, value }: { label: string; value: string }) {
  return (
    <Column gap="none" accessible>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      <AppText variant="bodyStrong">{value}</AppText>
    </Column>
  );
}

type ExerciseGuideProps = { exercise: Exercise; isInset?: boolean };

export function ExerciseGuide({ exercise, isInset }: ExerciseGuideProps) {
  const { t } = useTranslation();
  const { links } = useDevice();
  const showSnackbar = useSnackbar();
  const { name, primaryMuscle, secondaryMuscles, injuryAreas, cues, videoUrl } =
    exercise;

  function openVideo() {
    const url =
      videoUrl ?? VIDEO_SEARCH_URL + encodeURIComponent(`${name} exercise`);
    links
      .openUrl(url)
      .catch(() => showSnackbar(t('library.overview.videoFailed')));
  }

  return (
    <>
      <Card isInset={isInset}>
        <Row gap="sm">
          <MuscleMap
            height={MUSCLE_MAP_HEIGHT}
            intensities={getMuscleIntensities(
              [primaryMuscle],
              secondaryMuscles
            )}
          />
          <Column isFlexible>
            <LabelledValue
              label={t('library.overview.works')}
              value={t(`ui.muscles.${primaryMuscle}`)}
            />
            {secondaryMuscles.length > 0 && (
              <LabelledValue
                label={t('library.overview.alsoWorks')}
                value={secondaryMuscles
                  .map((muscle) => t(`ui.muscles.${muscle}`))
                  .join(', ')}
              />
            )}
            <LabelledValue
              label={t('library.overview.equipment')}
              value={t(`enums.equipment.${exercise.equipment}`)}
            />
          </Column>
        </Row>
      </Card>
      <Card isInset={isInset}>
        <AppText role="heading" variant="heading">
          {t('library.overview.cues')}
        </AppText>
        {cues.map((cue, index) => (
          <Row key={index} align="flex-start">
            <AppText variant="bodyStrong" tone="accent">
              {index + 1}
            </AppText>
            <Column isFlexible>
              <AppText>{cue}</AppText>
            </Column>
          </Row>
        ))}
        {injuryAreas.length > 0 && (
          <Row gap="sm">
            <Icon name="medkit-outline" size={16} tone="warning" />
            <Column isFlexible>
              <AppText variant="small" tone="secondary">
                {t('library.overview.caution', {
                  areas: formatInjuryAreas(injuryAreas),
                })}
              </AppText>
            </Column>
          </Row>
        )}
        <Button
          isCompact
          variant="secondary"
          icon={videoUrl ? 'play' : 'open-outline'}
          label={t(
            videoUrl
              ? 'library.overview.watchVideo'
              : 'library.overview.searchVideo'
          )}
          onPress={openVideo}
        />
      </Card>
    </>
  );
}
