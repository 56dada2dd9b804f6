import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '../../../components/layout';
import { IconButton } from '../../../components/ui';
import type { ClientDiet } from '../../../hooks/queries/diet';
import type { Schemas } from '../../../services/api/types';
import { DiscardChangesGuard } from '../../fields/DiscardChangesGuard';
import { DietBuilderFooter } from './DietBuilderFooter';
import { DietIntroduction } from './DietIntroduction';
import { DietPlanEditor } from './DietPlanEditor';
import { DietReferralSheets } from './DietReferralSheets';
import { RegenerationSheet } from './RegenerationSheet';
import { useDietEditor } from './useDietEditor';

type DietBuilderProps = {
  clientId: string;
  diet: ClientDiet;
  onRefresh: () => Promise<unknown>;
};

export function DietBuilder({ clientId, diet, onRefresh }: DietBuilderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useDietEditor(clientId, diet);
  const [cuisine, setCuisine] = useState<Schemas['Cuisine'] | null>(
    editor.cuisine
  );
  const [isRegenerating, setIsRegenerating] = useState(false);
  const storedStatus = editor.signedPlan ? 'signed' : 'draft';
  const status = t(
    `diet.builder.statuses.${editor.isDirty ? 'unsaved' : storedStatus}`
  );

  return (
    <Screen
      onRefresh={onRefresh}
      header={
        <StackHeader
          title={t('diet.title')}
          subtitle={
            editor.hasPlan
              ? t('diet.builder.subtitle', { name: diet.clientName, status })
              : diet.clientName
          }
          onBack={navigation.goBack}
          trailing={
            editor.hasPlan &&
            !diet.isReadOnly && (
              <IconButton
                icon="refresh"
                label={t('diet.builder.generateAgain')}
                onPress={() => setIsRegenerating(true)}
              />
            )
          }
        />
      }
      footer={
        <DietBuilderFooter
          editor={editor}
          onGenerate={() => editor.generate({ cuisine })}
        />
      }
    >
      {editor.hasPlan ? (
        <DietPlanEditor editor={editor} />
      ) : (
        <DietIntroduction
          editor={editor}
          cuisine={cuisine}
          onCuisineChange={setCuisine}
        />
      )}
      <RegenerationSheet
        isVisible={isRegenerating}
        editor={editor}
        cuisine={cuisine}
        onCuisineChange={setCuisine}
        onClose={() => setIsRegenerating(false)}
      />
      <DietReferralSheets editor={editor} />
      <DiscardChangesGuard isDirty={editor.isDirty} />
    </Screen>
  );
}
