import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '../../components/layout';
import {
  AppText,
  Avatar,
  Banner,
  Button,
  Column,
  IconBadge,
  ListRow,
  RowGroup,
  SectionLabel,
  useSnackbar,
} from '../../components/ui';
import { type InvitePreview, useRedeemInvite } from '../../hooks/queries/coach';
import { getErrorMessage } from '../../i18n/errorMessages';

type InviteConfirmationProps = {
  code: string;
  preview: InvitePreview;
  onBack: () => void;
  onConnected: () => void;
};

/** Shows what the coach will see, before the account is linked. */
export function InviteConfirmation({
  code,
  preview,
  onBack,
  onConnected,
}: InviteConfirmationProps) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const redeemInvite = useRedeemInvite();
  const name = preview.coachName;
  const sharedItems = [
    { icon: 'clipboard', title: t('profile.coach.intake') },
    {
      icon: 'barbell',
      title: t('profile.coach.workouts', { count: preview.workoutCount }),
    },
    { icon: 'trophy', title: t('profile.coach.oneRepMaxes') },
    {
      icon: 'body',
      title: t('profile.coach.checkIns', { count: preview.checkInCount }),
    },
  ] as const;

  function connectToCoach() {
    redeemInvite.mutate(code, {
      onSuccess() {
        showSnackbar(t('auth.invite.connected', { name }));
        onConnected();
      },
    });
  }

  const footer = (
    <>
      {redeemInvite.error && (
        <Banner tone="danger" title={getErrorMessage(redeemInvite.error)} />
      )}
      <Button
        label={t('profile.coach.confirm')}
        isLoading={redeemInvite.isPending}
        onPress={connectToCoach}
      />
    </>
  );

  return (
    <Screen header={<StackHeader onBack={onBack} />} footer={footer}>
      <Column align="center" gap="sm">
        <Avatar name={name} size={72} />
        <AppText role="heading" variant="headline" align="center">
          {t('profile.coach.previewTitle', { name })}
        </AppText>
        <AppText tone="secondary" align="center">
          {t('profile.coach.previewHint')}
        </AppText>
      </Column>
      {preview.currentCoachName && (
        <Banner
          tone="warning"
          icon="swap-horizontal"
          title={t('profile.coach.replaces', {
            name: preview.currentCoachName,
          })}
          message={t('profile.coach.replacesHint')}
        />
      )}
      {preview.hasManagedHistory && (
        <Banner
          tone="success"
          icon="download"
          title={t('profile.coach.managedHistory', { name })}
        />
      )}
      <SectionLabel title={t('profile.coach.visible', { name })} />
      <RowGroup>
        {sharedItems.map(({ icon, title }) => (
          <ListRow
            key={icon}
            leading={<IconBadge icon={icon} />}
            title={title}
          />
        ))}
      </RowGroup>
      <SectionLabel title={t('profile.coach.hidden')} />
      <RowGroup>
        <ListRow
          leading={<IconBadge icon="lock-closed" tone="success" />}
          title={t('profile.coach.earlierContent')}
        />
      </RowGroup>
    </Screen>
  );
}
