import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  FormTextField,
  Row,
  Tag,
} from '../../../components/ui';
import {
  type DayAddress,
  findDay,
  MAX_TITLE_LENGTH,
} from '../../../utils/programs/builderDocument';
import { createDayTitle, renameDay } from '../../../utils/programs/dayEdits';
import type { EditSheetProps } from './builderSheet';

const SUGGESTIONS = ['upper', 'lower', 'push', 'pull', 'legs', 'full'] as const;

export function RenameDaySheet({
  isVisible,
  onClose,
  address,
  weeks,
  editWeeks,
}: EditSheetProps<DayAddress>) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { title: findDay(weeks, address)?.title ?? '' },
  });
  const otherDays = (weeks[address.weekIndex] ?? []).filter(
    (day) => day.id !== address.dayId
  );

  function applyTitle(title: string) {
    if (title) editWeeks((current) => renameDay(current, address, title));
    onClose();
  }
  const submit = handleSubmit(({ title }) => applyTitle(title.trim()));

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('programs.day.rename')}
      footer={<Button label={t('common.done')} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('programs.day.name')}
        maxLength={MAX_TITLE_LENGTH}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      <Row isWrapping>
        {SUGGESTIONS.map((suggestion) => {
          const stem = t(`programs.day.suggestions.${suggestion}`);
          const title = createDayTitle(otherDays, stem);
          return (
            <Tag key={title} label={title} onPress={() => applyTitle(title)} />
          );
        })}
      </Row>
    </BottomSheet>
  );
}
