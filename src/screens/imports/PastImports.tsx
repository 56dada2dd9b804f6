import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '../../components/layout';
import {
  Button,
  IconBadge,
  ListRow,
  RowGroup,
  SectionLabel,
  SkeletonRows,
  useSnackbar,
} from '../../components/ui';
import {
  type HistoryImport,
  useHistoryImports,
  useUndoImport,
} from '../../hooks/queries/imports';
import { formatDate } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import { MutationConfirmationSheet } from '../clients/MutationConfirmationSheet';

function PastImportRow({
  id,
  fileName,
  workoutCount,
  createdAt,
}: HistoryImport) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const undoImport = useUndoImport(id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        leading={<IconBadge icon="checkmark-done" tone="success" />}
        title={fileName}
        subtitle={t('imports.past.summary', {
          count: workoutCount,
          total: formatNumber(workoutCount),
          date: formatDate(createdAt),
        })}
        action={
          <Button
            isCompact
            variant="secondary"
            label={t('common.undo')}
            accessibilityLabel={t('imports.past.undoLabel', { fileName })}
            onPress={() => setIsSheetVisible(true)}
          />
        }
      />
      <MutationConfirmationSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        mutation={undoImport}
        onSuccess={() => showSnackbar(t('imports.past.undone'))}
        isDestructive
        icon="arrow-undo"
        title={t('imports.past.undoTitle')}
        message={t('imports.past.undoMessage', { fileName })}
        confirmLabel={t('imports.past.undoConfirm')}
      />
    </>
  );
}

export function PastImports() {
  const { t } = useTranslation();

  return (
    <QueryState
      isCompact
      query={useHistoryImports()}
      skeleton={<SkeletonRows count={1} />}
      isEmpty={({ items }) => items.length === 0}
    >
      {({ items }) => (
        <>
          <SectionLabel title={t('imports.past.title')} />
          <RowGroup>
            {items.map((item) => (
              <PastImportRow key={item.id} {...item} />
            ))}
          </RowGroup>
        </>
      )}
    </QueryState>
  );
}
