import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/ui';
import { useArchiveProgram } from '../../../hooks/queries/programs';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import type { RootNavigation } from '../../../navigation/types';
import type { Program } from '../../../types/programs';
import type { PrescriptionLookup } from '../../../utils/programs/setLoads';
import { MutationConfirmationSheet } from '../../clients/MutationConfirmationSheet';
import { CopyToClientSheet } from '../lists/CopyToClientSheet';
import { useProgramCopying, useTemplateSaving } from '../useProgramCopying';
import { ShareProgramSheet } from './ShareProgramSheet';

export type ViewerSheet = 'menu' | 'share' | 'archive' | 'copyToClient';

type ViewerSheetsProps = {
  sheet: ViewerSheet;
  isVisible: boolean;
  onClose: () => void;
  openSheet: (sheet: ViewerSheet) => void;
  program: Program;
  weekIndex: number;
  lookup: PrescriptionLookup;
};

export function ViewerSheets({
  sheet,
  openSheet,
  program,
  weekIndex,
  lookup,
  ...sheetProps
}: ViewerSheetsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const user = useCurrentUser();
  const archiving = useArchiveProgram(program.id);
  const { copyProgram } = useProgramCopying();
  const saveAsTemplate = useTemplateSaving(program.id);
  const isTrainer = user.role === 'trainer';
  const isCoachedByAuthor =
    program.athleteId === user.id &&
    program.status === 'published' &&
    !program.canArchive;

  function copyForSameAthlete() {
    const clientId = program.ownerId === user.id ? program.clientId : null;
    copyProgram({ source: { programId: program.id }, clientId }, ({ id }) =>
      navigation.push('ProgramBuilder', { programId: id })
    );
  }

  switch (sheet) {
    case 'share':
      return (
        <ShareProgramSheet
          {...sheetProps}
          program={program}
          weekIndex={weekIndex}
          lookup={lookup}
        />
      );
    case 'copyToClient':
      return <CopyToClientSheet {...sheetProps} program={program} />;
    case 'archive':
      return (
        <MutationConfirmationSheet
          {...sheetProps}
          isDestructive
          icon="archive"
          title={t('programs.archive.title')}
          message={t('programs.archive.message')}
          confirmLabel={t('programs.archive.action')}
          mutation={archiving}
        />
      );
    case 'menu':
      return (
        <ActionSheet
          {...sheetProps}
          title={program.title}
          actions={[
            program.status !== 'draft' && {
              label: t('programs.share.title'),
              icon: 'logo-whatsapp',
              onPress: () => openSheet('share'),
            },
            !isCoachedByAuthor &&
              (program.canEdit ||
                program.canArchive ||
                program.status === 'archived') && {
                label: t('programs.copy.again'),
                description: t('programs.copy.againHint'),
                icon: 'refresh',
                onPress: copyForSameAthlete,
              },
            isTrainer && {
              label: t('programs.copy.saveAsTemplate'),
              icon: 'bookmark-outline',
              onPress: saveAsTemplate,
            },
            isTrainer && {
              label: t('programs.copy.toClient'),
              icon: 'people-outline',
              onPress: () => openSheet('copyToClient'),
            },
            program.canArchive && {
              label: t('programs.archive.action'),
              icon: 'archive-outline',
              isDestructive: true,
              onPress: () => openSheet('archive'),
            },
          ]}
        />
      );
  }
}
