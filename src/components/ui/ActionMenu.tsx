/** A "more" button that lists secondary actions in a sheet. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from './Icon';
import { IconAction } from './IconAction';
import { ListRow } from './ListRow';
import { RowPanel } from './Panel';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress(): unknown;
  /** A page header shows it only in the menu, never as a button. */
  isDestructive?: boolean;
}

interface ActionMenuProps {
  actions: MenuAction[];
  label?: string;
}

export function ActionMenu({ actions, label }: ActionMenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = label ?? t('moreActions');

  function runAction(action: MenuAction): void {
    setIsOpen(false);
    action.onPress();
  }

  if (actions.length === 0) return null;
  return (
    <>
      <IconAction icon="ellipsis-horizontal" label={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <RowPanel>
            {actions.map((action) => (
              <ListRow
                key={action.label}
                icon={action.icon}
                title={action.label}
                hidesChevron
                onPress={() => runAction(action)}
              />
            ))}
          </RowPanel>
        </Sheet>
      )}
    </>
  );
}
