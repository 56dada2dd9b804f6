import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '../../components/layout';
import { Column, IconBadge, ListRow, RowGroup } from '../../components/ui';
import { useClient } from '../../hooks/queries/clients';
import { NoProgressState } from './NoProgressState';
import {
  ProgressSection,
  type ProgressSectionName,
  ProgressTabs,
} from './ProgressSection';

type ClientReportsTabProps = { clientId: string };

export function ClientReportsTab({ clientId }: ClientReportsTabProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clientQuery = useClient(clientId);
  const [section, setSection] = useState<ProgressSectionName>('strength');

  return (
    <QueryState query={clientQuery} isCompact>
      {({ userId, isManaged, isReadOnly, ...client }) =>
        userId === null ? (
          <NoProgressState client={client} />
        ) : (
          <Column>
            <RowGroup>
              <ListRow
                title={t('progress.report.title')}
                subtitle={t('progress.report.cardMessage')}
                leading={<IconBadge icon="document-text" />}
                onPress={() =>
                  navigation.navigate('ProgressReport', { clientId })
                }
              />
              {isManaged && !isReadOnly && (
                <ListRow
                  title={t('progress.checkIn.add')}
                  leading={<IconBadge icon="body" />}
                  onPress={() => navigation.navigate('CheckInForm', { userId })}
                />
              )}
            </RowGroup>
            <ProgressTabs value={section} onChange={setSection} />
            <ProgressSection
              name={section}
              userId={userId}
              canCheckIn={isManaged && !isReadOnly}
            />
          </Column>
        )
      }
    </QueryState>
  );
}
