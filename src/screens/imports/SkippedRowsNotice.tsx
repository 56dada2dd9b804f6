import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  BottomSheet,
  Button,
  ListRow,
  RowGroup,
} from '../../components/ui';
import type { ImportPreview } from '../../hooks/queries/imports';
import { formatNumber } from '../../utils/numbers';

type SkippedRowsNoticeProps = { preview: ImportPreview };

export function SkippedRowsNotice({
  preview: { skippedRowCount, skippedRows },
}: SkippedRowsNoticeProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function describeRow({
    reason,
    columnName,
  }: ImportPreview['skippedRows'][number]): string {
    const reasonText = t(`imports.skipped.reasons.${reason}`);
    return columnName
      ? t('imports.skipped.inColumn', {
          reason: reasonText,
          column: columnName,
        })
      : reasonText;
  }

  if (skippedRowCount === 0) {
    return null;
  }
  return (
    <>
      <Banner
        tone="warning"
        title={t('imports.skipped.count', {
          count: skippedRowCount,
          total: formatNumber(skippedRowCount),
        })}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        footer={
          <Button
            variant="secondary"
            label={t('common.done')}
            onPress={() => setIsSheetVisible(false)}
          />
        }
        title={t('imports.skipped.title')}
        subtitle={
          skippedRowCount > skippedRows.length
            ? t('imports.skipped.truncated', { count: skippedRows.length })
            : undefined
        }
      >
        <RowGroup isInset>
          {skippedRows.map((row) => (
            <ListRow
              key={row.lineNumber}
              title={t('imports.skipped.line', { lineNumber: row.lineNumber })}
              subtitle={describeRow(row)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
