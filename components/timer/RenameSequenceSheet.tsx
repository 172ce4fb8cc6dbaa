import { parseTimerName } from '../../lib/domain/sequences';
import type { TimerSequence } from '../../lib/protocol/models';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { useSheet } from '../ui/SheetStack';
import { TextField } from '../ui/TextField';
import { useParsedField } from '../ui/useParsedField';

export function RenameSequenceSheet({ sequence }: { sequence: TimerSequence }) {
  const { sequences } = useRuntime();
  const { close } = useSheet();
  const field = useParsedField(sequence.name, parseTimerName);

  function saveName() {
    const name = field.validateText();
    if (name === null) return;
    sequences.renameSequence(sequence, name);
    close();
  }

  return (
    <Sheet
      title="Rename timer"
      hasUnsavedChanges={field.isEdited}
      footer={<Button title="Save" onPress={saveName} />}
    >
      <TextField
        label="Name"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={saveName}
        {...field.fieldProps}
      />
    </Sheet>
  );
}
