import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/ui';
import { CuisineField, type CuisineSelection } from './CuisineField';
import { DietTotalsCard } from './DietTotalsCard';
import type { DietEditor } from './useDietEditor';

/** The builder's body while the client has no plan. */
export function DietIntroduction({
  editor,
  ...selection
}: CuisineSelection & { editor: DietEditor }) {
  const { t } = useTranslation();
  const name = editor.firstName;

  if (editor.diet.isReadOnly) {
    return (
      <EmptyState
        icon="restaurant"
        title={t('diet.builder.noPlanTitle', { name })}
      />
    );
  }
  if (!editor.diet.profile) {
    return (
      <EmptyState
        icon="clipboard"
        title={t('diet.builder.noIntakeTitle', { name })}
        message={t('diet.builder.noIntakeMessage')}
      />
    );
  }
  return (
    <>
      <DietTotalsCard editor={editor} />
      <EmptyState
        icon="restaurant"
        title={t('diet.builder.startTitle', { name })}
        message={t('diet.builder.startMessage', { name })}
        isCompact
      />
      <CuisineField name={name} {...selection} />
    </>
  );
}
