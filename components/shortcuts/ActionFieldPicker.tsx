import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { parseInteger } from '../../lib/domain/numbers';
import type { Range } from '../../lib/protocol/limits';
import type { ActionField, FieldOption } from '../../lib/shortcuts/actionDefinition';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { useOpenSheet } from '../ui/SheetStack';
import { Stepper } from '../ui/Stepper';
import { TextField } from '../ui/TextField';
import { TimeWheel } from '../ui/TimeWheel';
import { OptionSheet } from './OptionSheet';

/** A larger range is typed instead of stepped through. */
const MAX_STEPPER_VALUE = 30;

interface PickerProps {
  label: string;
  value: unknown;
  onChange: (value: unknown) => void;
}

/** Reports `undefined` while the text is invalid, which disables saving the action. */
function IntegerField({ label, value, range, onChange }: PickerProps & { range: Range }) {
  const [text, setText] = useState(String(value));
  const result = parseInteger(text, range);

  function changeText(nextText: string) {
    const nextResult = parseInteger(nextText, range);
    setText(nextText);
    onChange(nextResult.ok ? nextResult.value : undefined);
  }

  return (
    <TextField
      label={label}
      inputMode="numeric"
      selectTextOnFocus
      value={text}
      onChangeText={changeText}
      error={result.ok ? null : result.message}
    />
  );
}

function OptionField({
  label,
  value,
  options,
  onChange,
}: PickerProps & { options: FieldOption[] }) {
  const openSheet = useOpenSheet();
  const selectedLabel = options.find((option) => isEqual(option.value, value))?.label;
  return (
    <Section title={label}>
      <ListRow
        title={selectedLabel ?? getUnlistedLabel(value)}
        statusLabel={label}
        onPress={() =>
          openSheet(
            <OptionSheet title={label} options={options} value={value} onSelect={onChange} />,
          )
        }
      />
    </Section>
  );
}

/** A saved player or playlist that is no longer an option keeps the name it was saved with. */
function getUnlistedLabel(value: unknown): string {
  return value instanceof Object && 'name' in value ? String(value.name) : 'Choose…';
}

export function ActionFieldPicker({
  field,
  ...valueProps
}: Omit<PickerProps, 'label'> & { field: ActionField }) {
  const { label } = field;
  const { value, onChange } = valueProps;
  switch (field.picker) {
    case 'segments':
      return (
        <Section title={label}>
          <SegmentedControl label={label} options={field.options} {...valueProps} />
        </Section>
      );
    case 'list':
      return <OptionField label={label} options={field.options} {...valueProps} />;
    case 'time':
      return <TimeWheel totalSeconds={Number(value)} onChange={onChange} />;
    case 'integer':
      return field.range.max <= MAX_STEPPER_VALUE ? (
        <Stepper label={label} value={Number(value)} range={field.range} onChange={onChange} />
      ) : (
        <IntegerField label={label} range={field.range} {...valueProps} />
      );
  }
}
