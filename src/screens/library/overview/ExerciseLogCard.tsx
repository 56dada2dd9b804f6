import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Card, Column, Icon, Row, Tag } from '../../../components/ui';
import type { Exercise } from '../../../hooks/queries/exercises';
import { useUnits } from '../../../hooks/useCurrentUser';
import type { Schemas } from '../../../services/api/types';
import { formatRelativeDate } from '../../../utils/dates';
import { formatSetValues } from '../../../utils/session/sessionText';

type ExerciseLogCardProps = {
  entry: Schemas['ExerciseLogEntryResponse'];
  loadType: Exercise['loadType'];
};

export function ExerciseLogCard({ entry, loadType }: ExerciseLogCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unit = useUnits();
  const workingSets = entry.sets.filter(({ kind }) => kind !== 'warm_up');
  const warmUpCount = entry.sets.length - workingSets.length;

  return (
    <Card
      onPress={() =>
        navigation.navigate('SessionDetail', { sessionId: entry.sessionId })
      }
    >
      <Row gap="sm">
        <Column isFlexible>
          <AppText variant="bodyStrong">
            {formatRelativeDate(entry.date)}
          </AppText>
        </Column>
        {entry.isRecord && (
          <Tag
            tone="success"
            icon="trophy"
            label={t('library.overview.record')}
          />
        )}
        <Icon name="chevron-forward" size={17} tone="muted" />
      </Row>
      <Row gap="sm" isWrapping>
        {workingSets.map((loggedSet, index) => {
          const values = formatSetValues(loggedSet, loadType, unit);
          return (
            <Tag
              key={index}
              isLarge
              label={
                loggedSet.rpe
                  ? t('library.overview.ratedSet', {
                      values,
                      rpe: loggedSet.rpe,
                    })
                  : values
              }
            />
          );
        })}
      </Row>
      {warmUpCount > 0 && (
        <AppText variant="small" tone="muted">
          {t('library.overview.warmUpCount', { count: warmUpCount })}
        </AppText>
      )}
    </Card>
  );
}
