import { i18n } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessages';
import { ApiError } from '../../utils/apiError';
import { formatNumber } from '../../utils/numbers';

/** Names the line, column or limit that made the server refuse a file. */
export function getImportErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) {
    return getErrorMessage(error);
  }
  const { lineNumber = '', columns = '', maxRowCount } = error.fields;
  switch (error.code) {
    case 'import_broken_quotes':
      return i18n.t('imports.fileErrors.import_broken_quotes', { lineNumber });
    case 'import_missing_columns':
      return i18n.t('imports.fileErrors.import_missing_columns', {
        columns: columns.replaceAll(',', ', ').replaceAll('_', ' '),
      });
    case 'import_too_many_rows':
      return i18n.t('imports.fileErrors.import_too_many_rows', {
        maxRowCount: formatNumber(Number(maxRowCount)),
      });
    case 'too_large':
      return i18n.t('imports.fileErrors.too_large');
    default:
      return getErrorMessage(error);
  }
}
