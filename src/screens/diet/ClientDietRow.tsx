import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { QueryState } from '../../components/layout';
import {
  IconBadge,
  ListRow,
  RowGroup,
  SkeletonRows,
  Tag,
} from '../../components/ui';
import { type ClientDiet, useClientDiet } from '../../hooks/queries/diet';
import { listRowConflicts, resolveMeals } from '../../utils/dietPlans';
import { formatNutrients } from '../../utils/servings';

type ClientDietRowProps = { clientId: string };

const STATUS_TONES = {
  conflict: 'danger',
  signedWithDraft: 'warning',
  signed: 'success',
  draft: 'warning',
} as const;

function getStatus({ draft, signed }: ClientDiet): keyof typeof STATUS_TONES {
  if (!signed) {
    return 'draft';
  }
  if (listRowConflicts(signed.conflicts, resolveMeals(signed)).length > 0) {
    return 'conflict';
  }
  return draft ? 'signedWithDraft' : 'signed';
}

export function ClientDietRow({ clientId }: ClientDietRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useClientDiet(clientId);

  return (
    <QueryState query={query} skeleton={<SkeletonRows count={1} />} isCompact>
      {(diet) => {
        const plan = diet.signed ?? diet.draft;
        const status = getStatus(diet);
        const emptyHint = t(
          diet.isReadOnly ? 'diet.row.none' : 'diet.row.hint'
        );
        return (
          <RowGroup>
            <ListRow
              title={t('diet.title')}
              subtitle={plan ? formatNutrients(plan.totals) : emptyHint}
              leading={<IconBadge icon="restaurant" tone="accent" />}
              trailing={
                plan && (
                  <Tag
                    label={t(`diet.row.${status}`)}
                    tone={STATUS_TONES[status]}
                  />
                )
              }
              onPress={() => navigation.navigate('DietBuilder', { clientId })}
            />
          </RowGroup>
        );
      }}
    </QueryState>
  );
}
