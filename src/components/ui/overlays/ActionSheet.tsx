import { type ReactNode, useRef } from 'react';

import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { BottomSheet } from './BottomSheet';

export type SheetAction = {
  label: string;
  description?: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

type ActionSheetProps = {
  isVisible: boolean;
  onClose: () => void;
  title?: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Falsy entries are skipped, so `condition && action` can be listed. */
  actions: readonly (SheetAction | false | null | undefined)[];
};

/**
 * Closes itself and then runs the chosen action, because iOS cannot open the
 * share sheet or a picker while a modal is closing.
 */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const chosenAction = useRef<SheetAction | null>(null);

  function chooseAction(action: SheetAction) {
    chosenAction.current = action;
    sheetProps.onClose();
  }

  function runChosenAction() {
    const action = chosenAction.current;
    chosenAction.current = null;
    action?.onPress();
  }

  return (
    <BottomSheet {...sheetProps} onDismissed={runChosenAction}>
      <RowGroup isInset>
        {actions.map((action) => {
          if (!action) {
            return null;
          }
          const tone = action.isDestructive ? 'danger' : 'primary';
          return (
            <ListRow
              key={action.label}
              title={action.label}
              titleTone={tone}
              subtitle={action.description}
              accessibilityLabel={action.label}
              leading={
                <Icon
                  name={action.icon}
                  tone={action.isDisabled ? 'muted' : tone}
                />
              }
              hasChevron={false}
              isDisabled={action.isDisabled}
              onPress={() => chooseAction(action)}
            />
          );
        })}
      </RowGroup>
    </BottomSheet>
  );
}
