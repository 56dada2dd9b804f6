import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, Screen, StackHeader } from '../../../components/layout';
import {
  Banner,
  Button,
  FieldFrame,
  Row,
  SkeletonBlock,
  SkeletonRows,
  TextField,
  useSnackbar,
} from '../../../components/ui';
import {
  type BrandingDraft,
  useReportBranding,
  useSaveReportBranding,
} from '../../../hooks/queries/reports';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { RootScreenProps } from '../../../navigation/types';
import { MAX_NAME_LENGTH } from '../../../schemas/limits';
import { DiscardChangesGuard } from '../../fields/DiscardChangesGuard';
import { usePhotoPicker } from '../photos/usePhotoPicker';
import { BrandColorField } from './BrandColorField';
import { PREVIEW_HEIGHT, ReportHeaderPreview } from './ReportHeaderPreview';

export function ReportBrandingScreen({
  navigation,
}: RootScreenProps<'ReportBranding'>) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const query = useReportBranding();
  const saving = useSaveReportBranding();
  const [changes, setChanges] = useState<Partial<BrandingDraft>>({});
  const { pickPhotos, denialBanner } = usePhotoPicker(([logo]) =>
    applyChange({ logo })
  );
  const draft = query.data && { ...query.data, ...changes };

  function applyChange(change: Partial<BrandingDraft>) {
    setChanges((current) => ({ ...current, ...change }));
  }

  useEffect(() => {
    if (saving.isSuccess) {
      navigation.goBack();
      showSnackbar(t('progress.branding.saved'));
    }
  }, [saving.isSuccess, navigation, showSnackbar, t]);

  return (
    <Screen
      header={
        <StackHeader
          title={t('progress.branding.title')}
          onBack={navigation.goBack}
        />
      }
      footer={
        draft && (
          <>
            {saving.error && (
              <Banner tone="danger" title={getErrorMessage(saving.error)} />
            )}
            <Button
              label={t('common.save')}
              isLoading={saving.isPending}
              onPress={() =>
                saving.mutate({
                  businessName: draft.businessName,
                  color: draft.color,
                  logo: draft.logo,
                })
              }
            />
          </>
        )
      }
    >
      <QueryState
        query={{ ...query, data: draft }}
        skeleton={
          <>
            <SkeletonBlock height={PREVIEW_HEIGHT} />
            <SkeletonRows />
          </>
        }
      >
        {({ businessName, color, logo, logoDataUrl }) => {
          const logoUri =
            logo === undefined ? logoDataUrl : (logo?.uri ?? null);
          return (
            <>
              <ReportHeaderPreview
                businessName={businessName.trim()}
                color={color}
                logoUri={logoUri}
                clientName={t('progress.branding.sampleClient')}
              />
              <TextField
                label={t('progress.branding.businessName')}
                hint={t('progress.branding.businessNameHint')}
                value={businessName}
                onChangeText={(text) => applyChange({ businessName: text })}
                maxLength={MAX_NAME_LENGTH}
                autoCapitalize="words"
                autoComplete="organization"
              />
              <BrandColorField
                value={color}
                onChange={(value) => applyChange({ color: value })}
              />
              <FieldFrame label={t('progress.branding.logo')}>
                <Row>
                  <Button
                    label={t(
                      logoUri
                        ? 'progress.branding.changeLogo'
                        : 'progress.branding.addLogo'
                    )}
                    icon="image-outline"
                    variant="secondary"
                    isCompact
                    onPress={() =>
                      pickPhotos({ source: 'library', limit: 1, format: 'png' })
                    }
                  />
                  {logoUri && (
                    <Button
                      label={t('common.remove')}
                      variant="text"
                      isCompact
                      onPress={() => applyChange({ logo: null })}
                    />
                  )}
                </Row>
              </FieldFrame>
              {denialBanner}
            </>
          );
        }}
      </QueryState>
      <DiscardChangesGuard
        isDirty={Object.keys(changes).length > 0 && !saving.isSuccess}
      />
    </Screen>
  );
}
