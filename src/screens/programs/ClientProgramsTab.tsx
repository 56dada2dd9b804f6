import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryState } from '../../components/layout';
import {
  AppText,
  Card,
  Column,
  EmptyState,
  Row,
  SkeletonBlock,
  Tag,
} from '../../components/ui';
import { useClient } from '../../hooks/queries/clients';
import { useProgramList } from '../../hooks/queries/programs';
import { radii } from '../../theme';
import type { ProgramSummary } from '../../types/programs';
import {
  isProgramComplete,
  listUpcomingPrograms,
} from '../../utils/programs/programText';
import { FeaturedLiftTrend } from './lists/FeaturedLiftTrend';
import { NextBlockButtons } from './lists/NextBlockButtons';
import { ProgramProgress } from './lists/ProgramProgress';
import { DraftProgramRows, UpcomingProgramRows } from './lists/ProgramRows';

export function ClientProgramsTab({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWritable = useClient(clientId).data?.isReadOnly === false;
  const choosePlan = {
    label: t('programs.client.choose'),
    variant: 'secondary',
    onPress: () => navigation.navigate('NewProgram', { clientId }),
  } as const;

  return (
    <QueryState
      query={useProgramList({ clientId })}
      skeleton={<SkeletonBlock height={104} radius={radii.card} />}
      isCompact
    >
      {(programs) => {
        const published = programs.find(({ status }) => status === 'published');
        const isEnding =
          published && (published.currentWeek ?? 0) >= published.weeks;
        const hasDraft = programs.some(({ status }) => status === 'draft');
        const hasNextBlock =
          hasDraft || listUpcomingPrograms(programs).length > 0;
        return (
          <Column>
            {published && (
              <PublishedProgramCard
                program={published}
                hasNextBlock={hasNextBlock}
              />
            )}
            {isEnding && isWritable && !hasNextBlock && (
              <NextBlockButtons clientId={clientId} programId={published.id} />
            )}
            {!published && !hasDraft && (
              <EmptyState
                isCompact
                icon="barbell"
                title={t('programs.client.emptyTitle')}
                message={
                  isWritable ? t('programs.client.emptyMessage') : undefined
                }
                action={isWritable ? choosePlan : undefined}
              />
            )}
            <UpcomingProgramRows programs={programs} />
            <DraftProgramRows programs={programs} />
          </Column>
        );
      }}
    </QueryState>
  );
}

type PublishedProgramCardProps = {
  program: ProgramSummary;
  hasNextBlock: boolean;
};

function PublishedProgramCard({
  program,
  hasNextBlock,
}: PublishedProgramCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { athleteId, featuredExerciseId } = program;

  return (
    <Card
      onPress={() =>
        navigation.navigate('ProgramViewer', { programId: program.id })
      }
    >
      <Row>
        <Column isFlexible>
          <AppText variant="heading" numberOfLines={2}>
            {program.title}
          </AppText>
        </Column>
        {isProgramComplete(program) && !hasNextBlock ? (
          <Tag tone="warning" label={t('programs.client.needsNext')} />
        ) : (
          <Tag tone="success" label={t('enums.programStatus.published')} />
        )}
      </Row>
      <ProgramProgress program={program} />
      {athleteId && featuredExerciseId && (
        <FeaturedLiftTrend userId={athleteId} exerciseId={featuredExerciseId} />
      )}
    </Card>
  );
}
