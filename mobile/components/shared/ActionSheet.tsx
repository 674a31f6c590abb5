import { ActionGroup, ActionRow, type ActionRowProps } from './ActionRow';
import { Sheet, type SheetProps } from './Sheet';

interface ActionSheetProps extends Pick<SheetProps, 'visible' | 'onClose' | 'title' | 'subtitle'> {
  /** The menu's rows. One that does not apply may be left as `false`. */
  actions: readonly (ActionRowProps | false | null | undefined)[];
}

/** A menu, which closes itself when a row is chosen. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps) {
  return (
    <Sheet {...sheet}>
      <ActionGroup>
        {actions.map(
          (action) =>
            action && (
              <ActionRow
                key={action.label}
                {...action}
                onPress={() => {
                  sheet.onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </ActionGroup>
    </Sheet>
  );
}
