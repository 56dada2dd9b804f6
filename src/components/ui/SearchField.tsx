import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

const SEARCH_TEXT_MAX_LENGTH = 100;

type SearchFieldProps = {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  isFlexible?: boolean;
};

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();

  return (
    <TextField
      {...props}
      isLabelHidden
      role="searchbox"
      icon="search"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={SEARCH_TEXT_MAX_LENGTH}
      returnKeyType="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            label={t('ui.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
