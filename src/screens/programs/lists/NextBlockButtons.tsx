import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '../../../components/ui';
import { useProgramCopying } from '../useProgramCopying';

type NextBlockButtonsProps = { clientId: string; programId: string };

/** Starts the draft that follows a program which is ending. */
export function NextBlockButtons({
  clientId,
  programId,
}: NextBlockButtonsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { copyProgram, pendingRequest } = useProgramCopying();

  function repeatProgram() {
    copyProgram({ source: { programId }, clientId }, ({ id }) =>
      navigation.navigate('ProgramBuilder', { programId: id })
    );
  }

  return (
    <Row gap="sm">
      <Button
        label={t('programs.client.repeat')}
        icon="refresh"
        variant="secondary"
        isCompact
        isFlexible
        isLoading={Boolean(pendingRequest)}
        onPress={repeatProgram}
      />
      <Button
        label={t('programs.client.next')}
        icon="add"
        variant="secondary"
        isCompact
        isFlexible
        onPress={() => navigation.navigate('NewProgram', { clientId })}
      />
    </Row>
  );
}
