import { StyleSheet } from 'react-native';
import { parseInteger } from '../../lib/domain/numbers';
import { formatCount } from '../../lib/domain/text';
import { STOPPAGE_MINUTES_RANGE } from '../../lib/protocol/limits';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { Button } from '../ui/Button';
import { Choice } from '../ui/Choice';
import { Numerals } from '../ui/Numerals';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { useParsedField } from '../ui/useParsedField';
import { useSheetSubmit } from '../ui/useSheetSubmit';

const QUICK_PICK_MINUTES = [1, 2, 3, 4, 5, 6, 7, 8];

/** Sends one command, so the crowd never sees the values in between. */
export function StoppageSheet({ currentMinutes }: { currentMinutes: number }) {
  const { submitCommand } = useRuntime();
  const { submitSheet, isSubmitting } = useSheetSubmit();
  const field = useParsedField('', (text) => parseInteger(text, STOPPAGE_MINUTES_RANGE));

  const submitMinutes = (minutes: number) =>
    submitSheet(() => submitCommand({ type: 'stoppage.set', params: { enabled: true, minutes } }));

  function submitTypedMinutes() {
    const minutes = field.validateText();
    if (minutes !== null) void submitMinutes(minutes);
  }

  return (
    <Sheet
      title="Stoppage time"
      footer={
        <Button
          title="Show stoppage time"
          disabled={isSubmitting || !field.isEdited}
          sendsCommand
          onPress={submitTypedMinutes}
        />
      }
    >
      <Row role="radiogroup" aria-label="Quick pick" wraps>
        {QUICK_PICK_MINUTES.map((minutes) => (
          <Choice
            key={minutes}
            label={formatCount(minutes, 'minute')}
            isSelected={minutes === currentMinutes}
            sendsCommand
            onPress={() => submitMinutes(minutes)}
            style={styles.quickPick}
          >
            <Numerals size={32} tone={minutes === currentMinutes ? 'accent' : 'text'}>
              +{minutes}
            </Numerals>
          </Choice>
        ))}
      </Row>
      <TextField
        label="Other minutes"
        placeholder={`Up to ${STOPPAGE_MINUTES_RANGE.max}`}
        inputMode="numeric"
        onSubmitEditing={submitTypedMinutes}
        {...field.fieldProps}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ quickPick: { flexGrow: 1, flexBasis: '21%', height: 64 } });
