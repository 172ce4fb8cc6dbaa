import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useStoreValue } from '../../lib/runtime/hooks';
import {
  actionSchema,
  getActionFields,
  getActionTitle,
  setDraftField,
  type Action,
  type ActionDraft,
} from '../../lib/shortcuts/actions';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { DeleteButton } from '../ui/DeleteButton';
import { Sheet } from '../ui/Sheet';
import { useSheet } from '../ui/SheetStack';
import { ActionFieldPicker } from './ActionFieldPicker';

interface ActionSheetProps {
  initialDraft: ActionDraft;
  onSave: (action: Action) => void;
  onDelete?: () => void;
}

export function ActionSheet({ initialDraft, onSave, onDelete }: ActionSheetProps) {
  const { close } = useSheet();
  const scoreboard = useStoreValue('scoreboard', (state) => state);
  const sequences = useStoreValue('sequences', (state) => state.sequences);
  const [draft, setDraft] = useState(initialDraft);
  const fields = getActionFields(draft, { scoreboard, sequences });
  const action = actionSchema.safeParse(draft).data;

  function saveAction() {
    if (!action) return;
    close();
    onSave(action);
  }

  function deleteAction() {
    close();
    onDelete?.();
  }

  return (
    <Sheet
      title={getActionTitle(draft.type)}
      hasUnsavedChanges={!isEqual(draft, initialDraft)}
      footer={<Button title="Done" disabled={!action} onPress={saveAction} />}
    >
      {fields.map((field) => (
        <ActionFieldPicker
          key={field.key}
          field={field}
          value={draft.params[field.key]}
          onChange={(value) => setDraft((current) => setDraftField(current, field, value))}
        />
      ))}
      {fields.length === 0 && (
        <AppText tone="subdued" isCentered>
          This action has nothing to choose.
        </AppText>
      )}
      {onDelete && <DeleteButton title="Delete action" onPress={deleteAction} />}
    </Sheet>
  );
}
