import { useTranslation } from 'react-i18next';

import {
  IconBadge,
  ListRow,
  RowGroup,
  SectionHeading,
} from '../../../components/ui';
import type { GettingStartedStep } from './useGettingStartedSteps';

export function GettingStartedList({ steps }: { steps: GettingStartedStep[] }) {
  const { t } = useTranslation();
  const doneCount = steps.filter((step) => step.isDone).length;

  return (
    <>
      <SectionHeading
        title={t('home.gettingStarted.title')}
        detail={t('home.gettingStarted.progress', {
          done: doneCount,
          total: steps.length,
        })}
      />
      <RowGroup>
        {steps.map(({ key, icon, isDone, onPress }) => (
          <ListRow
            key={key}
            title={t(`home.gettingStarted.${key}`)}
            titleTone={isDone ? 'secondary' : 'primary'}
            value={isDone ? t('common.done') : undefined}
            leading={
              <IconBadge
                icon={isDone ? 'checkmark' : icon}
                tone={isDone ? 'success' : 'accent'}
              />
            }
            onPress={isDone ? undefined : onPress}
          />
        ))}
      </RowGroup>
    </>
  );
}
