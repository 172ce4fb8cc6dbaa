import type { ReactElement } from 'react';
import { removeItemAt, setItemAt } from '../../lib/domain/lists';
import { useActionContextValue } from '../../lib/runtime/hooks';
import { getActionDetail, getActionSummary, type Action } from '../../lib/shortcuts/actions';
import { getMissingTargetMessage, MAX_ACTION_COUNT } from '../../lib/shortcuts/cards';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import type { ScrollRef } from '../ui/ScrollBody';
import { useOpenSheet } from '../ui/SheetStack';
import { SortableList } from '../ui/SortableList';
import { SwipeToDelete } from '../ui/SwipeToDelete';
import { ActionMenuSheet } from './ActionMenuSheet';
import { ActionSheet } from './ActionSheet';

interface ActionRowProps {
  action: Action;
  number: number;
  dragHandle: ReactElement;
  onPress: () => void;
}

function ActionRow({ action, dragHandle, ...rowProps }: ActionRowProps) {
  const missingMessage = useActionContextValue((context) =>
    getMissingTargetMessage(action, context),
  );
  return (
    <ListRow
      title={getActionSummary(action)}
      subtitle={missingMessage ?? getActionDetail(action)}
      accessory={
        missingMessage !== undefined && <Badge text="Missing" tone="warning" icon="warning" />
      }
      actions={dragHandle}
      {...rowProps}
    />
  );
}

interface ActionListProps {
  actions: Action[];
  onChange: (actions: Action[]) => void;
  scrollRef: ScrollRef;
}

export function ActionList({ actions, onChange, scrollRef }: ActionListProps) {
  const openSheet = useOpenSheet();
  const isFull = actions.length >= MAX_ACTION_COUNT;
  const deleteAction = (index: number) => onChange(removeItemAt(actions, index));
  const editAction = (action: Action, index: number) =>
    openSheet(
      <ActionSheet
        initialDraft={action}
        onSave={(edited) => onChange(setItemAt(actions, index, edited))}
        onDelete={() => deleteAction(index)}
      />,
    );

  return (
    <>
      {actions.length > 0 && (
        <SortableList
          items={actions}
          getLabel={getActionSummary}
          onReorder={onChange}
          scrollRef={scrollRef}
          renderItem={(action, index, dragHandle) => (
            <SwipeToDelete onDelete={() => deleteAction(index)}>
              <ActionRow
                action={action}
                number={index + 1}
                dragHandle={dragHandle}
                onPress={() => editAction(action, index)}
              />
            </SwipeToDelete>
          )}
        />
      )}
      <Button
        title={isFull ? `${MAX_ACTION_COUNT} actions is the most` : 'Add action'}
        icon="add"
        variant="outlined"
        tone="accent"
        disabled={isFull}
        onPress={() =>
          openSheet(<ActionMenuSheet onAdd={(action) => onChange([...actions, action])} />)
        }
      />
    </>
  );
}
