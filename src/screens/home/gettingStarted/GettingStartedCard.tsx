import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Column,
  FeaturedCard,
  IconBadge,
  Row,
} from '../../../components/ui';
import type { GettingStartedStep } from './useGettingStartedSteps';

export function GettingStartedCard({ step }: { step: GettingStartedStep }) {
  const { t } = useTranslation();

  return (
    <FeaturedCard>
      <AppText variant="label">{t('home.gettingStarted.nextStep')}</AppText>
      <Row>
        <IconBadge icon={step.icon} size={50} />
        <Column gap="none" isFlexible>
          <AppText variant="headline">
            {t(`home.gettingStarted.${step.key}`)}
          </AppText>
          <AppText variant="small" tone="secondary">
            {step.hint}
          </AppText>
        </Column>
      </Row>
      <Button
        label={t(`home.gettingStarted.${step.key}Action`)}
        variant="white"
        onPress={step.onPress}
      />
    </FeaturedCard>
  );
}
