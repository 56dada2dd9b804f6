import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText, Column, Logo, MuscleMap, Row } from '../../components/ui';

const TALL_SCREEN_HEIGHT = 780;
const HIGHLIGHTED_MUSCLES = {
  chest: 3,
  shoulders: 2,
  quads: 2,
  abs: 1,
  obliques: 1,
  biceps: 1,
} as const;

export function WelcomeHero() {
  const { t } = useTranslation();
  const isTall = useWindowDimensions().height >= TALL_SCREEN_HEIGHT;
  const variant = isTall ? 'display' : 'headline';

  return (
    <Row align="stretch" gap="none">
      <Column isFlexible justify="space-between">
        <Row>
          <Logo />
          <AppText variant="headline">{t('common.appName')}</AppText>
        </Row>
        <Column gap="sm">
          <AppText role="heading" variant={variant} maxFontSizeMultiplier={1}>
            {t('auth.welcome.headline')}
            {isTall ? '\n' : ' '}
            <AppText variant={variant} tone="accent" maxFontSizeMultiplier={1}>
              {t('auth.welcome.headlineAccent')}
            </AppText>
          </AppText>
          {isTall && (
            <AppText tone="secondary">{t('auth.welcome.tagline')}</AppText>
          )}
        </Column>
      </Column>
      <View aria-hidden>
        <MuscleMap
          side="front"
          crop={isTall ? 'full' : 'upper'}
          height={isTall ? 276 : 108}
          intensities={HIGHLIGHTED_MUSCLES}
        />
      </View>
    </Row>
  );
}
