import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DIRECTION_OPTIONS } from '../../lib/domain/clock';
import { parseTimerName } from '../../lib/domain/sequences';
import { parseStepDuration, type DurationResult } from '../../lib/domain/time';
import type { TimerStep } from '../../lib/protocol/models';
import { Button } from '../ui/Button';
import { DeleteButton } from '../ui/DeleteButton';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { useSheet } from '../ui/SheetStack';
import { TextField } from '../ui/TextField';
import { useParsedField } from '../ui/useParsedField';

const BLANK_STEP: TimerStep = { label: '', durationSec: 5 * 60, direction: 'down' };
const DURATION_FIELDS = [
  { field: 'minutes', label: 'Minutes' },
  { field: 'seconds', label: 'Seconds' },
] as const;

interface StepSheetProps {
  title: string;
  step?: TimerStep;
  onSave: (step: TimerStep) => void;
  onDelete?: () => void;
}

export function StepSheet({ title, step = BLANK_STEP, onSave, onDelete }: StepSheetProps) {
  const { close } = useSheet();
  const labelField = useParsedField(step.label, parseTimerName);
  const initialDuration = {
    minutes: String(Math.floor(step.durationSec / 60)),
    seconds: String(step.durationSec % 60),
  };
  const [duration, setDuration] = useState(initialDuration);
  const [durationResult, setDurationResult] = useState<DurationResult | null>(null);
  const [direction, setDirection] = useState(step.direction);
  const durationError = durationResult?.ok === false ? durationResult : null;
  const isEdited =
    labelField.isEdited ||
    direction !== step.direction ||
    DURATION_FIELDS.some(({ field }) => duration[field] !== initialDuration[field]);

  function saveStep() {
    const label = labelField.validateText();
    const result = parseStepDuration(duration.minutes, duration.seconds);
    setDurationResult(result);
    if (label === null || !result.ok) return;
    close();
    onSave({ label, durationSec: result.durationSec, direction });
  }

  function deleteStep() {
    close();
    onDelete?.();
  }

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={isEdited}
      footer={<Button title="Save" onPress={saveStep} />}
    >
      <TextField label="Label" placeholder="e.g. Drinks break" {...labelField.fieldProps} />
      <Row style={styles.duration}>
        {DURATION_FIELDS.map(({ field, label }) => (
          <TextField
            key={field}
            label={label}
            inputMode="numeric"
            selectTextOnFocus
            value={duration[field]}
            onChangeText={(text) => {
              setDuration({ ...duration, [field]: text });
              setDurationResult(null);
            }}
            error={durationError?.field === field ? durationError.message : null}
            style={layoutStyles.fill}
          />
        ))}
      </Row>
      <SegmentedControl
        label="Direction"
        options={DIRECTION_OPTIONS}
        value={direction}
        onChange={setDirection}
      />
      {onDelete && <DeleteButton title="Delete step" onPress={deleteStep} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ duration: { alignItems: 'flex-start' } });
