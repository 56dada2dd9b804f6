import { useTranslation } from 'react-i18next';

import { ActionSheet, useSnackbar } from '../../../components/ui';
import { useDevice } from '../../../hooks/useDevice';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { Program } from '../../../types/programs';
import type { PrescriptionLookup } from '../../../utils/programs/setLoads';
import { formatProgramMessage } from '../../../utils/programs/shareText';

// WhatsApp cuts a message off at 65,536 characters.
const MAX_MESSAGE_LENGTH = 65_000;

type ShareProgramSheetProps = {
  isVisible: boolean;
  onClose: () => void;
  program: Program;
  weekIndex: number;
  lookup: PrescriptionLookup;
};

export function ShareProgramSheet({
  program,
  weekIndex,
  lookup,
  ...sheetProps
}: ShareProgramSheetProps) {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const showSnackbar = useSnackbar();
  const weekMessage = formatProgramMessage(program, lookup, weekIndex);
  const fullMessage = formatProgramMessage(program, lookup);
  const isTooLong = fullMessage.length > MAX_MESSAGE_LENGTH;

  function reportFailure(error: unknown) {
    showSnackbar(getErrorMessage(error));
  }

  return (
    <ActionSheet
      {...sheetProps}
      title={t('programs.share.title')}
      subtitle={t('programs.share.subtitle')}
      actions={[
        program.weeks > 1 && {
          label: t('programs.share.week', { number: weekIndex + 1 }),
          icon: 'logo-whatsapp',
          onPress: () =>
            void sharing.shareOnWhatsApp(weekMessage).catch(reportFailure),
        },
        {
          label: t('programs.share.whole'),
          description: isTooLong ? t('programs.share.tooLong') : undefined,
          icon: 'logo-whatsapp',
          isDisabled: isTooLong,
          onPress: () =>
            void sharing.shareOnWhatsApp(fullMessage).catch(reportFailure),
        },
        {
          label: t('programs.share.otherApp'),
          icon: 'share-social-outline',
          onPress: () =>
            void sharing.shareText(fullMessage).catch(reportFailure),
        },
      ]}
    />
  );
}
