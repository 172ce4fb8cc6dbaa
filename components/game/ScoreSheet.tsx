import { parseInteger } from '../../lib/domain/numbers';
import { SCORE_RANGE } from '../../lib/protocol/limits';
import type { Team } from '../../lib/protocol/models';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { useParsedField } from '../ui/useParsedField';
import { useSheetSubmit } from '../ui/useSheetSubmit';

export function ScoreSheet({ team, initialScore }: { team: Team; initialScore: number }) {
  const { submitCommand } = useRuntime();
  const { submitSheet, isSubmitting } = useSheetSubmit();
  const field = useParsedField(String(initialScore), (text) => parseInteger(text, SCORE_RANGE));

  function submitScore() {
    const score = field.validateText();
    if (score === null) return;
    void submitSheet(() =>
      submitCommand({ type: 'score.set', params: { teamId: team.id, score } }),
    );
  }

  return (
    <Sheet
      title={team.name}
      footer={
        <Button title="Set score" disabled={isSubmitting} sendsCommand onPress={submitScore} />
      }
    >
      <TextField
        label="Score"
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitScore}
        {...field.fieldProps}
      />
    </Sheet>
  );
}
