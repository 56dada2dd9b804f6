import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryState, ScreenList } from '../../components/layout';
import {
  Button,
  Column,
  EmptyState,
  IconBadge,
  ListRow,
  RowGroupItem,
  SectionLabel,
} from '../../components/ui';
import { useProgramList } from '../../hooks/queries/programs';
import { spacing } from '../../theme';
import type { ProgramSummary } from '../../types/programs';
import { formatProgramSize } from '../../utils/programs/programText';
import { CopyToClientSheet } from './lists/CopyToClientSheet';
import { StarterPlanRows } from './lists/StarterPlanRows';
import { useSheetState } from './useSheetState';

export function TemplateList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useProgramList({ scope: 'templates' });
  const assignment = useSheetState<ProgramSummary>();
  const newTemplate = {
    label: t('programs.templates.new'),
    onPress: () => navigation.navigate('NewProgram', { audience: 'template' }),
  };

  function openBuilder(programId: string) {
    navigation.navigate('ProgramBuilder', { programId });
  }

  return (
    <QueryState query={query}>
      {(templates) => (
        <>
          <ScreenList
            data={templates}
            keyExtractor={(template) => template.id}
            onRefresh={query.refetch}
            header={
              templates.length > 0 ? (
                <SectionLabel
                  title={t('programs.new.templates')}
                  action={newTemplate}
                />
              ) : null
            }
            ListEmptyComponent={
              <EmptyState
                isCompact
                icon="bookmark"
                title={t('programs.templates.emptyTitle')}
                message={t('programs.templates.emptyMessage')}
                action={newTemplate}
              />
            }
            ListFooterComponent={
              <Column style={styles.starterPlans}>
                <SectionLabel title={t('programs.starter.heading')} />
                <StarterPlanRows
                  target={{ isTemplate: true }}
                  onCopied={openBuilder}
                />
              </Column>
            }
            renderItem={({ item: template, index }) => (
              <RowGroupItem index={index} count={templates.length}>
                <ListRow
                  leading={<IconBadge tone="accent" icon="bookmark" />}
                  title={template.title}
                  subtitle={formatProgramSize(template)}
                  onPress={() => openBuilder(template.id)}
                  action={
                    <Button
                      isCompact
                      variant="secondary"
                      label={t('programs.builder.assign')}
                      accessibilityLabel={t('programs.templates.assignNamed', {
                        title: template.title,
                      })}
                      isDisabled={template.daysPerWeek === 0}
                      onPress={() => assignment.open(template)}
                    />
                  }
                />
              </RowGroupItem>
            )}
          />
          {assignment.sheet && (
            <CopyToClientSheet
              key={assignment.key}
              program={assignment.sheet}
              isVisible={assignment.isVisible}
              onClose={assignment.close}
            />
          )}
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ starterPlans: { marginTop: spacing.gap } });
