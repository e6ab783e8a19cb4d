import type { ReactElement, ReactNode } from 'react';

import type { IconName } from './icon';
import { ListGroup } from './list-group';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  destructive?: boolean;
}

interface Props {
  visible: boolean;
  onClose: () => void;
  title: string;
  actions: SheetAction[];
  children?: ReactNode;
}

/** Calls `onClose` before the selected action, so that the action can open another sheet. */
export function ActionSheet({
  actions,
  children,
  ...sheetProps
}: Props): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {children}
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            destructive={action.destructive}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
