import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/dimensions';
import { DIRECTION_OPTIONS } from '../../lib/domain/clock';
import { PERIOD_RANGE } from '../../lib/protocol/limits';
import { useRuntime } from '../../lib/runtime/AppProvider';
import type { ClockCorrection } from '../../lib/runtime/clockActions';
import { useStoreValue } from '../../lib/runtime/hooks';
import { Button } from '../ui/Button';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { SectionErrorMessage } from '../ui/SectionErrorMessage';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { useSheet } from '../ui/SheetStack';
import { Stepper } from '../ui/Stepper';
import { TimeWheel } from '../ui/TimeWheel';
import { useSheetSubmit } from '../ui/useSheetSubmit';
import { useWindowLayout } from '../ui/useWindowLayout';

const ADJUSTMENTS_SECONDS = [-10, -1, 1, 10];

/** Each control follows the board until it is changed, and only the changed ones are sent. */
export function ClockSheet() {
  const runtime = useRuntime();
  const { close } = useSheet();
  const { isShort } = useWindowLayout();
  const { submitSheet, isSubmitting } = useSheetSubmit();
  const clock = useStoreValue('scoreboard', (scoreboard) => scoreboard.clock);
  const [draft, setDraft] = useState<ClockCorrection>({});
  const seconds = useStoreValue(
    'clock',
    ({ displaySeconds }) => draft.seconds ?? displaySeconds ?? 0,
  );
  const isTimeUnchanged = useStoreValue(
    'clock',
    ({ displaySeconds }) => displaySeconds === draft.seconds,
  );
  const updateDraft = (changes: ClockCorrection) =>
    setDraft((current) => ({ ...current, ...changes }));

  if (!clock) {
    return (
      <Sheet title="Edit clock">
        <SectionErrorMessage section="clock" />
      </Sheet>
    );
  }

  const correction: ClockCorrection = {
    seconds: isTimeUnchanged && !clock.running ? undefined : draft.seconds,
    period: draft.period === clock.period ? undefined : draft.period,
    direction: draft.direction === clock.direction ? undefined : draft.direction,
  };
  const hasChanges = Object.values(correction).some((value) => value !== undefined);

  function adjustClock(deltaSeconds: number) {
    updateDraft({ seconds: undefined });
    void runtime.clock.adjustClock(deltaSeconds);
  }

  return (
    <Sheet
      title="Edit clock"
      footer={
        hasChanges ? (
          <Button
            title="Set clock"
            disabled={isSubmitting}
            sendsCommand
            onPress={() => submitSheet(() => runtime.clock.correctClock(correction))}
          />
        ) : (
          <Button title="Done" variant="outlined" onPress={close} />
        )
      }
    >
      <View style={[styles.content, isShort && styles.columns]}>
        <View style={isShort && layoutStyles.fill}>
          <TimeWheel totalSeconds={seconds} onChange={(value) => updateDraft({ seconds: value })} />
        </View>
        <View style={[styles.content, isShort && layoutStyles.fill]}>
          <Row>
            {ADJUSTMENTS_SECONDS.map((deltaSeconds) => (
              <Button
                key={deltaSeconds}
                title={`${deltaSeconds > 0 ? '+' : '−'}${Math.abs(deltaSeconds)} s`}
                variant="outlined"
                isSmall
                hasLimitedScale
                sendsCommand
                onPress={() => adjustClock(deltaSeconds)}
                style={styles.adjustment}
              />
            ))}
          </Row>
          <Stepper
            label="Period"
            value={draft.period ?? clock.period}
            range={PERIOD_RANGE}
            onChange={(period) => updateDraft({ period })}
          />
          <SegmentedControl
            label="Direction"
            options={DIRECTION_OPTIONS}
            value={draft.direction ?? clock.direction}
            onChange={(direction) => updateDraft({ direction })}
          />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.md },
  columns: { flexDirection: 'row', alignItems: 'center' },
  adjustment: { flex: 1, paddingHorizontal: SPACE.xs },
});
