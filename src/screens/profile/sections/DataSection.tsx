import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowGroup, SectionLabel } from '../../../components/ui';
import { ExportRow } from '../ExportRow';
import { SettingRow } from '../SettingRow';

export function DataSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionLabel title={t('profile.sections.data')} />
      <RowGroup>
        <SettingRow
          icon="download"
          title={t('profile.import.title')}
          subtitle={t('profile.import.subtitle')}
          onPress={() => navigation.navigate('ImportHistory')}
        />
        <ExportRow />
      </RowGroup>
    </>
  );
}
