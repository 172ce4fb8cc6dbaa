import { AppText } from './AppText';
import { Choice } from './Choice';
import { layoutStyles } from './layoutStyles';
import { Row } from './Row';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange } = props;
  return (
    <Row role="radiogroup" aria-label={label} wraps>
      {options.map((option) => (
        <Choice
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={layoutStyles.grow}
        >
          <AppText variant="label" tone={option.value === value ? 'accent' : 'text'}>
            {option.label}
          </AppText>
        </Choice>
      ))}
    </Row>
  );
}
