import { StyleSheet } from 'react-native';
import type { Range } from '../../lib/protocol/limits';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { Row } from './Row';

interface StepperProps {
  label: string;
  value: number;
  range: Range;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, range, onChange }: StepperProps) {
  return (
    <Row>
      <AppText variant="label" style={layoutStyles.fill}>
        {label}
      </AppText>
      <IconButton
        icon="remove"
        label={`Decrease ${label.toLowerCase()}`}
        variant="outlined"
        disabled={value <= range.min}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="title" aria-live="polite" isCentered style={styles.value}>
        {value}
      </AppText>
      <IconButton
        icon="add"
        label={`Increase ${label.toLowerCase()}`}
        variant="outlined"
        disabled={value >= range.max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 36, flexShrink: 0 } });
