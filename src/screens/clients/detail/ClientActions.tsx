import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Icon,
  type IconName,
  Row,
  Touchable,
} from '../../../components/ui';
import type { ClientDetail } from '../../../hooks/queries/clients';
import { colors, radii, spacing } from '../../../theme';
import { HealthReferralSheet } from '../../drafts/HealthReferralSheet';

const TILE_SIZE = 54;

type ActionTileProps = {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDisabled: boolean;
  isPrimary?: boolean;
};

function ActionTile({
  label,
  icon,
  onPress,
  isDisabled,
  isPrimary = false,
}: ActionTileProps) {
  const tone = isDisabled ? 'muted' : 'primary';

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.action}
    >
      <View
        style={[
          styles.tile,
          isPrimary && styles.primaryTile,
          isDisabled && styles.disabledTile,
        ]}
      >
        <Icon name={icon} size={24} tone={tone} />
      </View>
      <AppText
        variant="caption"
        tone={tone}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function ClientActions({ client }: { client: ClientDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isReferralVisible, setIsReferralVisible] = useState(false);
  const { id: clientId, isReadOnly } = client;
  const isInvited = client.status === 'invited';

  function draftProgram() {
    if (client.intake?.healthFlagged) {
      setIsReferralVisible(true);
    } else {
      navigation.navigate('ProgramDraft', { clientId });
    }
  }

  function buildProgram() {
    setIsReferralVisible(false);
    navigation.navigate('NewProgram', { clientId });
  }

  return (
    <>
      <Row gap="none" align="flex-start" style={styles.row}>
        <ActionTile
          label={t('clients.detail.actions.draft')}
          icon="sparkles"
          isPrimary
          isDisabled={isReadOnly || isInvited}
          onPress={draftProgram}
        />
        <ActionTile
          label={t('clients.detail.actions.build')}
          icon="create-outline"
          isPrimary={isInvited}
          isDisabled={isReadOnly}
          onPress={buildProgram}
        />
        <ActionTile
          label={t('clients.detail.actions.diet')}
          icon="restaurant-outline"
          isDisabled={isReadOnly || isInvited}
          onPress={() => navigation.navigate('DietBuilder', { clientId })}
        />
        <ActionTile
          label={t('clients.detail.actions.report')}
          icon="document-text-outline"
          isDisabled={isInvited}
          onPress={() => navigation.navigate('ProgressReport', { clientId })}
        />
      </Row>
      <HealthReferralSheet
        clientId={clientId}
        isVisible={isReferralVisible}
        onBuildManually={buildProgram}
        onClose={() => setIsReferralVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.sm },
  action: {
    // Sized by its label, so that the gaps between labels are equal.
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
  primaryTile: { backgroundColor: colors.accent },
  disabledTile: { backgroundColor: colors.card },
});
