import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';

import { colors } from '../../theme';
import { ListRow } from './ListRow';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isFlush?: boolean;
  isDisabled?: boolean;
};

export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      subtitleLineCount={0}
      action={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          color={colors.accentText}
          thumbColor={colors.white}
          trackColor={{ false: colors.line, true: colors.accent }}
        />
      }
    />
  );
}
