import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  BottomSheet,
  Button,
  Column,
  RowGroup,
  SectionLabel,
} from '../../../components/ui';
import { useOpenPrivacyNotice } from '../../../hooks/useOpenPrivacyNotice';
import { SettingRow } from '../SettingRow';

const CREDIT_KEYS = [
  'usda',
  'cofid',
  'exercises',
  'standards',
  'design',
] as const;

export function AboutSection() {
  const { t } = useTranslation();
  const openPrivacyNotice = useOpenPrivacyNotice();
  const [openSheet, setOpenSheet] = useState<'disclaimer' | 'credits' | null>(
    null
  );
  const closeSheet = () => setOpenSheet(null);
  const closeButton = (
    <Button variant="secondary" label={t('common.done')} onPress={closeSheet} />
  );

  return (
    <>
      <SectionLabel title={t('profile.sections.about')} />
      <RowGroup>
        <SettingRow
          icon="shield-checkmark"
          title={t('profile.privacy')}
          onPress={openPrivacyNotice}
        />
        <SettingRow
          icon="medkit"
          title={t('profile.disclaimer')}
          onPress={() => setOpenSheet('disclaimer')}
        />
        <SettingRow
          icon="library"
          title={t('profile.credits.title')}
          onPress={() => setOpenSheet('credits')}
        />
      </RowGroup>
      <BottomSheet
        isVisible={openSheet === 'disclaimer'}
        onClose={closeSheet}
        title={t('profile.disclaimer')}
        footer={closeButton}
      >
        <AppText tone="secondary">{t('intake.disclaimer.text')}</AppText>
      </BottomSheet>
      <BottomSheet
        isVisible={openSheet === 'credits'}
        onClose={closeSheet}
        title={t('profile.credits.title')}
        footer={closeButton}
      >
        {CREDIT_KEYS.map((key) => (
          <Column key={key} gap="xxs">
            <AppText variant="bodyStrong">
              {t(`profile.credits.${key}.title`)}
            </AppText>
            <AppText variant="small" tone="secondary">
              {t(`profile.credits.${key}.text`)}
            </AppText>
          </Column>
        ))}
      </BottomSheet>
    </>
  );
}
