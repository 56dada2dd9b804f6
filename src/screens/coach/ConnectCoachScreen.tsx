import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, Screen, StackHeader } from '../../components/layout';
import {
  AppText,
  Button,
  CODE_LENGTH,
  SectionHeading,
  SkeletonRows,
} from '../../components/ui';
import { useCoach, usePreviewInvite } from '../../hooks/queries/coach';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { RootScreenProps } from '../../navigation/types';
import { FormIntro } from '../fields/FormIntro';
import { InviteCodeField } from '../invite/InviteCodeField';
import { CurrentCoachCard } from './CurrentCoachCard';
import { InviteConfirmation } from './InviteConfirmation';

export function ConnectCoachScreen({
  navigation,
  route,
}: RootScreenProps<'ConnectCoach'>) {
  const { t } = useTranslation();
  const linkedCode = route.params?.code;
  const coachQuery = useCoach();
  const previewInvite = usePreviewInvite();
  const { mutate: requestPreview } = previewInvite;
  const [code, setCode] = useState('');

  useEffect(() => {
    if (linkedCode) {
      setCode(linkedCode);
      requestPreview(linkedCode);
    }
  }, [linkedCode, requestPreview]);

  function changeCode(nextCode: string) {
    setCode(nextCode);
    previewInvite.reset();
  }

  if (previewInvite.isSuccess) {
    return (
      <InviteConfirmation
        code={previewInvite.variables}
        preview={previewInvite.data}
        onBack={linkedCode ? navigation.goBack : previewInvite.reset}
        onConnected={navigation.goBack}
      />
    );
  }
  return (
    <Screen
      header={
        <StackHeader
          title={coachQuery.data?.coach ? t('profile.coach.title') : undefined}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={previewInvite.isPending}
          onPress={() => requestPreview(code)}
        />
      }
    >
      <QueryState query={coachQuery} skeleton={<SkeletonRows count={2} />}>
        {({ coach }) => (
          <>
            {coach ? (
              <>
                <CurrentCoachCard coach={coach} />
                <SectionHeading title={t('profile.coach.switch')} />
                <AppText tone="secondary">
                  {t('profile.coach.switchHint')}
                </AppText>
              </>
            ) : (
              <FormIntro title={t('profile.coach.enterTitle')}>
                {t('profile.coach.enterHint')}
              </FormIntro>
            )}
            <InviteCodeField
              value={code}
              onChange={changeCode}
              error={
                previewInvite.error
                  ? getErrorMessage(previewInvite.error)
                  : undefined
              }
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
