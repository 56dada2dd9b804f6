import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { LargeHeader, QueryState, Screen } from '../../components/layout';
import {
  EmptyState,
  ExerciseThumbnail,
  IconBadge,
  IconButton,
  ListRow,
  RowGroup,
  SectionHeading,
  SkeletonBlock,
} from '../../components/ui';
import { useActiveProgram, useProgramList } from '../../hooks/queries/programs';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useGoBack } from '../../hooks/useGoBack';
import { radii } from '../../theme';
import { AthleteDietCard } from '../diet/AthleteDietCard';
import { ActiveProgramCard } from './lists/ActiveProgramCard';
import {
  DraftProgramRows,
  PastProgramRows,
  UpcomingProgramRows,
} from './lists/ProgramRows';
import { StarterPlanRows } from './lists/StarterPlanRows';

export function PlansScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const query = useProgramList({ scope: 'personal' });
  const activeProgram = useActiveProgram();
  const isCoached = user.role === 'client';
  const canBuild = !isCoached || !activeProgram?.coachName;

  function buildPlan() {
    navigation.navigate('NewProgram', { audience: 'self' });
  }

  return (
    <Screen
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      header={
        <LargeHeader
          title={t('common.tabs.Plans')}
          onBack={useGoBack()}
          trailing={
            canBuild && (
              <IconButton
                icon="add"
                variant="primary"
                label={t('programs.new.title')}
                onPress={buildPlan}
              />
            )
          }
        />
      }
    >
      <QueryState
        query={query}
        skeleton={<SkeletonBlock height={200} radius={radii.featured} />}
        isCompact
      >
        {(programs) => (
          <>
            {activeProgram ? (
              <ActiveProgramCard program={activeProgram} />
            ) : (
              <EmptyState
                emblem={<ExerciseThumbnail muscle="chest" size={52} />}
                title={t('programs.plans.emptyTitle')}
                message={t(
                  `programs.plans.${isCoached ? 'emptyCoached' : 'emptySolo'}`
                )}
                action={{
                  label: t('programs.plans.build'),
                  variant: isCoached ? 'secondary' : 'primary',
                  onPress: buildPlan,
                }}
              />
            )}
            <UpcomingProgramRows programs={programs} />
            <DraftProgramRows programs={programs} />
          </>
        )}
      </QueryState>
      <AthleteDietCard />
      {query.data && !isCoached && (
        <>
          <SectionHeading title={t('programs.starter.heading')} />
          <StarterPlanRows
            target={{}}
            onCopied={(programId) =>
              navigation.navigate('ProgramBuilder', { programId })
            }
            onStart={(programId) =>
              navigation.navigate('ProgramBuilder', {
                programId,
                isPublishSheetOpen: true,
              })
            }
          />
        </>
      )}
      <PastProgramRows programs={query.data ?? []} />
      <RowGroup>
        <ListRow
          leading={<IconBadge tone="neutral" icon="download" />}
          title={t('programs.plans.import')}
          subtitle={t('programs.plans.importHint')}
          onPress={() => navigation.navigate('ImportHistory')}
        />
      </RowGroup>
    </Screen>
  );
}
