import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StackHeader } from '../../../components/layout';
import { AppText, IconButton, Row, Touchable } from '../../../components/ui';
import { radii, sizes } from '../../../theme';
import type { Program } from '../../../types/programs';
import { getDraftKind } from '../../../utils/programs/programText';
import type { BuilderSheet } from './builderSheet';
import type { BuilderDocumentState } from './useBuilderDocument';

type BuilderHeaderProps = {
  program: Program;
  builder: BuilderDocumentState;
  openSheet: (sheet: BuilderSheet) => void;
};

export function BuilderHeader({
  program,
  builder,
  openSheet,
}: BuilderHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title } = builder.document;
  const status = builder.isDirty
    ? t('programs.builder.unsaved')
    : t(`programs.draftKind.${getDraftKind(program)}`);

  return (
    <StackHeader
      onBack={() => navigation.goBack()}
      trailing={
        <>
          <IconButton
            icon="arrow-undo-outline"
            label={t('common.undo')}
            isDisabled={!builder.canUndo}
            onPress={builder.undo}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label={t('programs.options')}
            onPress={() => openSheet({ type: 'programMenu' })}
          />
        </>
      }
    >
      <Touchable
        accessibilityHint={t('programs.details.open')}
        onPress={() => openSheet({ type: 'details' })}
        style={styles.title}
      >
        <AppText
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
        >
          {title}
        </AppText>
        <Row gap="none">
          <AppText
            variant="small"
            tone="secondary"
            numberOfLines={1}
            style={styles.clientName}
          >
            {program.clientName}
          </AppText>
          <AppText
            variant="small"
            tone="secondary"
            numberOfLines={1}
            style={styles.status}
          >
            {program.clientName ? `\u00a0· ${status}` : status}
          </AppText>
        </Row>
      </Touchable>
    </StackHeader>
  );
}

const styles = StyleSheet.create({
  clientName: { flexShrink: 1 },
  status: { flexShrink: 0 },
  title: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
