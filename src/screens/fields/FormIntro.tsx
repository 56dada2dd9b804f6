import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Column } from '../../components/ui';
import { spacing } from '../../theme';

type FormIntroProps = { title: string; children: ReactNode };

/** The question at the top of a form, and the sentence that explains it. */
export function FormIntro({ title, children }: FormIntroProps) {
  return (
    <Column gap="xs" style={styles.intro}>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.2}>
        {title}
      </AppText>
      <AppText tone="secondary">{children}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { paddingBottom: spacing.sm },
});
