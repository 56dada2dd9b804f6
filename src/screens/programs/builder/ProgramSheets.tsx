import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import type { RootNavigation } from '../../../navigation/types';
import type { Program } from '../../../types/programs';
import { getDraftKind } from '../../../utils/programs/programText';
import type { PrescriptionLookup } from '../../../utils/programs/setLoads';
import { HealthReferralSheet } from '../../drafts/HealthReferralSheet';
import { CopyToClientSheet } from '../lists/CopyToClientSheet';
import { PublishSheet } from '../publish/PublishSheet';
import { useTemplateSaving } from '../useProgramCopying';
import type { BuilderSheet } from './builderSheet';
import { DeleteDraftSheet } from './DeleteDraftSheet';
import { ProgramDetailsSheet } from './ProgramDetailsSheet';
import { SaveConflictSheet } from './SaveConflictSheet';
import type { BuilderDocumentState } from './useBuilderDocument';

type ProgramSheetsProps = {
  sheet: Exclude<BuilderSheet, { address: unknown }>;
  isVisible: boolean;
  onClose: () => void;
  openSheet: (sheet: BuilderSheet) => void;
  program: Program;
  builder: BuilderDocumentState;
  lookup: PrescriptionLookup;
  /** Saves the edits, then runs `action`. It reports its own failure. */
  saveThen: (action: () => void) => void;
  onDeleted: () => void;
};

/** Renders the sheet that acts on the whole program. */
export function ProgramSheets(props: ProgramSheetsProps) {
  const { sheet, isVisible, onClose, openSheet, program, builder } = props;
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const isTrainer = useCurrentUser().role === 'trainer';
  const saveAsTemplate = useTemplateSaving(program.id);
  const sheetProps = { isVisible, onClose };

  switch (sheet.type) {
    case 'details':
      return <ProgramDetailsSheet {...sheetProps} builder={builder} />;
    case 'conflict':
      return (
        <SaveConflictSheet
          {...sheetProps}
          program={program}
          builder={builder}
        />
      );
    case 'delete':
      return (
        <DeleteDraftSheet
          {...sheetProps}
          program={program}
          onDeleted={props.onDeleted}
        />
      );
    case 'assign':
      return <CopyToClientSheet {...sheetProps} program={program} />;
    case 'publish':
      return (
        <PublishSheet
          {...sheetProps}
          program={program}
          builder={builder}
          lookup={props.lookup}
          onConflict={() => openSheet({ type: 'conflict' })}
          onHealthFlag={() => openSheet({ type: 'referral' })}
        />
      );
    case 'referral': {
      const { clientId } = program;
      return (
        clientId && (
          <HealthReferralSheet
            {...sheetProps}
            clientId={clientId}
            onBuildManually={() => {
              onClose();
              navigation.replace('NewProgram', { clientId });
            }}
          />
        )
      );
    }
    case 'programMenu':
      return (
        <ActionSheet
          {...sheetProps}
          title={builder.document.title}
          actions={[
            {
              label: t('programs.details.open'),
              icon: 'options-outline',
              onPress: () => openSheet({ type: 'details' }),
            },
            isTrainer && {
              label: t(
                `programs.copy.${program.isTemplate ? 'duplicateTemplate' : 'saveAsTemplate'}`
              ),
              icon: 'bookmark-outline',
              onPress: () => props.saveThen(saveAsTemplate),
            },
            isTrainer &&
              !program.isTemplate && {
                label: t('programs.copy.toClient'),
                icon: 'people-outline',
                onPress: () =>
                  props.saveThen(() => openSheet({ type: 'assign' })),
              },
            {
              label: t(`programs.delete.${getDraftKind(program)}.action`),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => openSheet({ type: 'delete' }),
            },
          ]}
        />
      );
  }
}
