import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '../../components/layout';
import { Banner, BottomSheet, Button, Icon } from '../../components/ui';
import { useDraftRationale } from '../../hooks/queries/drafts';
import { hasErrorCode } from '../../utils/apiError';
import { RationaleDetails } from './rationale/RationaleDetails';

export function DraftRationaleCard({ programId }: { programId: string }) {
  const { t } = useTranslation();
  const query = useDraftRationale(programId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  if (hasErrorCode(query.error, 'not_found')) {
    return null;
  }
  return (
    <>
      <Banner
        tone="accent"
        title={t('drafts.rationale.title')}
        message={query.data?.summary || t('drafts.rationale.defaultSummary')}
        onPress={() => {
          // The set counts follow the saved program, which the builder may have changed.
          void query.refetch();
          setIsSheetVisible(true);
        }}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={closeSheet}
        title={t('drafts.rationale.title')}
        leading={<Icon name="sparkles" size={24} tone="accent" />}
        footer={
          <Button
            variant="secondary"
            label={t(
              query.data?.isDraft ? 'drafts.rationale.back' : 'common.close'
            )}
            onPress={closeSheet}
          />
        }
      >
        <QueryState isCompact query={query}>
          {(rationale) => <RationaleDetails rationale={rationale} />}
        </QueryState>
      </BottomSheet>
    </>
  );
}
