import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { QueryState } from '../../../components/layout';
import {
  IconBadge,
  ListRow,
  RowGroup,
  SectionLabel,
  SkeletonRows,
} from '../../../components/ui';
import { useProgramList } from '../../../hooks/queries/programs';
import type { ProgramTarget } from '../../../types/programs';
import { formatProgramSize } from '../../../utils/programs/programText';
import { joinDetails } from '../../../utils/text';
import { useProgramCopying } from '../useProgramCopying';

const COLLAPSED_COUNT = 4;

type CopySourceRowsProps = {
  scope: 'templates' | 'coached';
  target: ProgramTarget;
  onCopied: (programId: string) => void;
};

/** A trainer's templates or clients' programs. Pressing one copies it for `target`. */
export function CopySourceRows({
  scope,
  target,
  onCopied,
}: CopySourceRowsProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { copyProgram, pendingRequest } = useProgramCopying();
  const pendingSource = pendingRequest?.source;
  const pendingId =
    pendingSource && 'programId' in pendingSource
      ? pendingSource.programId
      : undefined;

  return (
    <QueryState
      query={useProgramList({ scope })}
      skeleton={<SkeletonRows count={1} />}
      isCompact
    >
      {(programs) => {
        const sources = programs.filter(
          (program) => program.daysPerWeek > 0 && !program.revisionOfId
        );
        const shownSources = isExpanded
          ? sources
          : sources.slice(0, COLLAPSED_COUNT);
        const seeAll = {
          label: t('common.seeAll'),
          onPress: () => setIsExpanded(true),
        };
        return (
          sources.length > 0 && (
            <>
              <SectionLabel
                title={t(`programs.new.${scope}`)}
                action={
                  shownSources.length < sources.length ? seeAll : undefined
                }
              />
              <RowGroup>
                {shownSources.map((program) => (
                  <ListRow
                    key={program.id}
                    leading={
                      <IconBadge
                        tone="accent"
                        icon={program.isTemplate ? 'bookmark' : 'copy'}
                      />
                    }
                    title={program.title}
                    subtitle={joinDetails([
                      program.clientName,
                      formatProgramSize(program),
                    ])}
                    trailing={
                      program.id === pendingId ? (
                        <ActivityIndicator size={20} />
                      ) : undefined
                    }
                    onPress={() =>
                      copyProgram(
                        { ...target, source: { programId: program.id } },
                        ({ id }) => onCopied(id)
                      )
                    }
                  />
                ))}
              </RowGroup>
            </>
          )
        );
      }}
    </QueryState>
  );
}
