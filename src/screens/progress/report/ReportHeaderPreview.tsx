import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { AppText, Column, Row } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { colors, radii, spacing } from '../../../theme';

export const PREVIEW_HEIGHT = 166;
// The PDF's header ends in the brand color under the same share of black.
const SHADE_COLORS = ['rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0.68)'] as const;

type ReportHeaderPreviewProps = {
  businessName: string;
  color: string;
  logoUri: string | null;
  clientName: string;
  periodText?: string;
};

export function ReportHeaderPreview({
  businessName,
  color,
  logoUri,
  clientName,
  periodText,
}: ReportHeaderPreviewProps) {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();

  return (
    <LinearGradient
      colors={SHADE_COLORS}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.header, { backgroundColor: color }]}
    >
      <Row>
        {logoUri && (
          <View style={styles.logoTile}>
            <Image
              accessible
              aria-label={t('progress.branding.logo')}
              source={{ uri: logoUri }}
              resizeMode="contain"
              style={styles.logo}
            />
          </View>
        )}
        <Column gap="none" isFlexible>
          <AppText variant="heading" numberOfLines={2}>
            {businessName || displayName}
          </AppText>
          <AppText variant="small" numberOfLines={1}>
            {businessName
              ? t('progress.branding.coachName', { name: displayName })
              : t('progress.branding.yourCoach')}
          </AppText>
        </Column>
      </Row>
      <Column gap="none">
        <AppText variant="label">{t('progress.report.title')}</AppText>
        <AppText variant="figure" numberOfLines={2}>
          {clientName}
        </AppText>
        {periodText ? <AppText variant="small">{periodText}</AppText> : null}
      </Column>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.xl,
    padding: 18,
    borderRadius: radii.featured,
    overflow: 'hidden',
  },
  logoTile: {
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.white,
  },
  logo: { width: 40, height: 40 },
});
