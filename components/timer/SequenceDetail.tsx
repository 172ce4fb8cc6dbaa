import isEqual from 'fast-deep-equal';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';
import { removeItemAt, setItemAt } from '../../lib/domain/lists';
import { describeStep } from '../../lib/domain/sequences';
import { STEP_COUNT_RANGE } from '../../lib/protocol/limits';
import type { TimerSequence, TimerStep } from '../../lib/protocol/models';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { useStoreValue } from '../../lib/runtime/hooks';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { DeleteButton } from '../ui/DeleteButton';
import { IconButton } from '../ui/IconButton';
import { layoutStyles } from '../ui/layoutStyles';
import { ListRow } from '../ui/ListRow';
import { ScreenHeader, type HeaderLevel } from '../ui/ScreenHeader';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { useOpenSheet } from '../ui/SheetStack';
import { SortableList } from '../ui/SortableList';
import { SwipeToDelete } from '../ui/SwipeToDelete';
import { LoadedTimerPanel } from './LoadedTimerPanel';
import { RenameSequenceSheet } from './RenameSequenceSheet';
import { StepSheet } from './StepSheet';

interface SequenceDetailProps {
  sequence: TimerSequence;
  headerLevel: HeaderLevel;
}

/** Every edit is saved at once. A running timer keeps the steps that it was started with. */
export function SequenceDetail({ sequence, headerLevel }: SequenceDetailProps) {
  const { sequences, match, notifier } = useRuntime();
  const openSheet = useOpenSheet();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const { steps } = sequence;
  const currentIndex = useStoreValue('scoreboard', ({ timer }) =>
    timer && isEqual(timer.sequence, sequence) ? timer.stepIndex : null,
  );
  const saveSteps = (nextSteps: TimerStep[]) =>
    sequences.saveSequence({ ...sequence, steps: nextSteps });
  const isFull = steps.length >= STEP_COUNT_RANGE.max;

  function deleteStep(index: number) {
    if (steps.length > STEP_COUNT_RANGE.min) saveSteps(removeItemAt(steps, index));
    else notifier.showError('A timer needs at least one step.');
  }

  /** Adds a step when `index` is past the last one. */
  function editStep(index: number) {
    const step = steps[index];
    openSheet(
      <StepSheet
        title={step ? 'Edit step' : 'Add step'}
        step={step}
        onSave={(edited) => saveSteps(setItemAt(steps, index, edited))}
        onDelete={step && (() => deleteStep(index))}
      />,
    );
  }

  return (
    <View style={layoutStyles.fill}>
      <ScreenHeader title={sequence.name} level={headerLevel}>
        <IconButton
          icon="create-outline"
          label="Rename timer"
          tone="accent"
          onPress={() => openSheet(<RenameSequenceSheet sequence={sequence} />)}
        />
      </ScreenHeader>
      <ScrollBody scrollRef={scrollRef}>
        {currentIndex === null && (
          <Button
            title="Run"
            icon="play"
            sendsCommand
            ignoresDoubleTap
            onPress={() => match.runTimer(sequence)}
          />
        )}
        {currentIndex !== null && headerLevel === 'pushed' && (
          <LoadedTimerPanel showsSteps={false} />
        )}
        <Section title="Steps">
          <SortableList
            items={steps}
            getLabel={({ label }) => label}
            onReorder={saveSteps}
            scrollRef={scrollRef}
            renderItem={(step, index, dragHandle) => (
              <SwipeToDelete onDelete={() => deleteStep(index)}>
                <ListRow
                  number={index + 1}
                  title={step.label}
                  subtitle={describeStep(step)}
                  isSelected={index === currentIndex}
                  accessory={index === currentIndex && <Badge text="Now" tone="accent" />}
                  statusLabel={index === currentIndex ? 'current step' : undefined}
                  onPress={() => editStep(index)}
                  actions={dragHandle}
                />
              </SwipeToDelete>
            )}
          />
          <Button
            title={isFull ? `${STEP_COUNT_RANGE.max} steps is the most` : 'Add step'}
            icon="add"
            variant="outlined"
            tone="accent"
            isSmall
            disabled={isFull}
            onPress={() => editStep(steps.length)}
          />
        </Section>
        <DeleteButton title="Delete timer" onPress={() => sequences.deleteSequence(sequence)} />
      </ScrollBody>
    </View>
  );
}
