import { useState } from 'react';
import {
  EXTRA_MINUTES_RANGE,
  matchFormatSchema,
  PERIOD_COUNT_RANGE,
  PERIOD_MINUTES_RANGE,
} from '../../lib/domain/matchFormat';
import { parseInteger } from '../../lib/domain/numbers';
import type { Profile } from '../../lib/domain/profiles';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { Sheet } from '../ui/Sheet';
import { useSheet } from '../ui/SheetStack';
import { Stepper } from '../ui/Stepper';
import { TextField } from '../ui/TextField';
import { useParsedField } from '../ui/useParsedField';

export function MatchFormatSheet({ profile }: { profile: Profile }) {
  const { profiles } = useRuntime();
  const { close } = useSheet();
  const format = profile.matchFormat;
  const [periodCount, setPeriodCount] = useState(format.periodCount);
  const [formatError, setFormatError] = useState<string>();
  const periodField = useParsedField(String(format.periodMinutes), (text) =>
    parseInteger(text, PERIOD_MINUTES_RANGE),
  );
  const extraField = useParsedField(String(format.extraMinutes), (text) =>
    parseInteger(text.trim() || '0', EXTRA_MINUTES_RANGE),
  );
  const isEdited =
    periodCount !== format.periodCount || periodField.isEdited || extraField.isEdited;

  function saveFormat() {
    const periodMinutes = periodField.validateText();
    const extraMinutes = extraField.validateText();
    if (periodMinutes === null || extraMinutes === null) return;
    const result = matchFormatSchema.safeParse({ periodCount, periodMinutes, extraMinutes });
    if (!result.success) return setFormatError(result.error.issues[0]?.message);
    profiles.updateProfile(profile.id, { matchFormat: result.data });
    close();
  }

  return (
    <Sheet
      title="Match format"
      hasUnsavedChanges={isEdited}
      footer={<Button title="Save" onPress={saveFormat} />}
    >
      <Stepper
        label="Periods"
        value={periodCount}
        range={PERIOD_COUNT_RANGE}
        onChange={setPeriodCount}
      />
      <TextField label="Minutes in a period" inputMode="numeric" {...periodField.fieldProps} />
      <TextField
        label="Minutes in each half of extra time"
        inputMode="numeric"
        {...extraField.fieldProps}
      />
      <FieldError message={formatError} />
      <AppText variant="footnote" tone="subdued">
        For futsal, choose Count down under Edit on the clock. Each period then starts at its full
        length.
      </AppText>
    </Sheet>
  );
}
