import { type PropsWithChildren, type ReactNode, useRef } from 'react';

import type { IconName } from '@/constants/statusAppearance';

import { ListRow } from './ListRow';
import { SectionCard } from './SectionCard';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Set it on every action to make the sheet a single-choice list. */
  isSelected?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

/**
 * Closes itself and then runs the chosen action, which may therefore open another sheet or a
 * picker. It must stay mounted while isVisible is false.
 */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactNode {
  const chosenAction = useRef<SheetAction | null>(null);

  function chooseAction(action: SheetAction): void {
    chosenAction.current = action;
    sheetProps.onClose();
  }

  function runChosenAction(): void {
    const action = chosenAction.current;
    chosenAction.current = null;
    action?.onPress();
  }

  return (
    <Sheet {...sheetProps} onDismissed={runChosenAction}>
      {children}
      <SectionCard layout="rows">
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            isDestructive={action.isDestructive}
            isSelected={action.isSelected}
            accessory={null}
            onPress={() => chooseAction(action)}
          />
        ))}
      </SectionCard>
    </Sheet>
  );
}
