import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/ui';
import type { RootNavigation } from '../../../navigation/types';
import type { ProgramSummary } from '../../../types/programs';
import { ClientChooser } from '../../clients/ClientChooser';
import { useProgramCopying } from '../useProgramCopying';

type CopyToClientSheetProps = {
  isVisible: boolean;
  onClose: () => void;
  program: ProgramSummary;
};

export function CopyToClientSheet({
  program,
  ...sheetProps
}: CopyToClientSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { copyProgram, pendingRequest } = useProgramCopying();

  function copyToClient(clientId: string) {
    copyProgram({ source: { programId: program.id }, clientId }, ({ id }) => {
      sheetProps.onClose();
      navigation.push('ProgramBuilder', { programId: id });
    });
  }

  return (
    <BottomSheet
      {...sheetProps}
      isScrollable={false}
      title={t('programs.chooser.title')}
      subtitle={t('programs.copy.loadsNote')}
    >
      <ClientChooser
        isInset
        pendingClientId={pendingRequest?.clientId}
        onChoose={copyToClient}
        onLeave={sheetProps.onClose}
      />
    </BottomSheet>
  );
}
