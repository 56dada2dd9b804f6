import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Avatar,
  Column,
  FeaturedCard,
  IconButton,
  Row,
} from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { formatContact } from '../../../utils/contacts';
import { DisplayNameSheet } from '../sheets/DisplayNameSheet';

export function IdentityCard() {
  const { t } = useTranslation();
  const { displayName, role, phone, email } = useCurrentUser();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <FeaturedCard>
      <Row>
        <Avatar name={displayName} size={56} />
        <Column isFlexible gap="none">
          <AppText variant="label" tone="secondary">
            {t(`enums.role.${role}`)}
          </AppText>
          <AppText variant="heading" maxFontSizeMultiplier={1.1}>
            {displayName}
          </AppText>
          <AppText
            variant="small"
            tone="secondary"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={1.1}
          >
            {formatContact(phone ?? email ?? '')}
          </AppText>
        </Column>
        <IconButton
          icon="create-outline"
          label={t('profile.name.edit')}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      <DisplayNameSheet
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </FeaturedCard>
  );
}
