import { View } from 'react-native';
import { describeSequence, MAX_SEQUENCE_COUNT } from '../../lib/domain/sequences';
import type { TimerSequence } from '../../lib/protocol/models';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { Button } from '../ui/Button';
import { CREATE_BUTTON_CLEARANCE, CreateButton } from '../ui/CreateButton';
import { EmptyMessage } from '../ui/EmptyMessage';
import { layoutStyles } from '../ui/layoutStyles';
import { ListRow } from '../ui/ListRow';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SearchableList } from '../ui/SearchableList';
import { useOpenSheet } from '../ui/SheetStack';
import { SwipeToDelete } from '../ui/SwipeToDelete';
import { getName } from '../ui/useSearch';
import { LoadedTimerPanel } from './LoadedTimerPanel';
import { StepSheet } from './StepSheet';

interface SequenceListProps {
  sequences: TimerSequence[];
  highlightedId: string | undefined;
  onSelect: (sequenceId: string) => void;
}

export function SequenceList({ sequences, highlightedId, onSelect }: SequenceListProps) {
  const runtime = useRuntime();
  const openSheet = useOpenSheet();

  function createSequence() {
    if (sequences.length >= MAX_SEQUENCE_COUNT) {
      return runtime.notifier.showError(
        `You can keep ${MAX_SEQUENCE_COUNT} timers. Delete one first.`,
      );
    }
    openSheet(
      <StepSheet
        title="New timer"
        onSave={(step) =>
          onSelect(runtime.sequences.addSequence({ name: step.label, steps: [step] }))
        }
      />,
    );
  }

  const renderSequence = (sequence: TimerSequence) => (
    <SwipeToDelete onDelete={() => runtime.sequences.deleteSequence(sequence)}>
      <ListRow
        icon="timer-outline"
        title={sequence.name}
        subtitle={describeSequence(sequence)}
        isSelected={sequence.id === highlightedId}
        onPress={() => onSelect(sequence.id)}
        actions={
          <Button
            title="Run"
            label={`Run ${sequence.name}`}
            icon="play"
            variant="plain"
            isSmall
            hasLimitedScale
            sendsCommand
            ignoresDoubleTap
            onPress={() => runtime.match.runTimer(sequence)}
          />
        }
      />
    </SwipeToDelete>
  );

  return (
    <View style={layoutStyles.fill}>
      <ScreenHeader title="Timer" />
      <SearchableList
        items={sequences}
        getText={getName}
        renderItem={renderSequence}
        header={<LoadedTimerPanel showsSteps />}
        emptyMessage={
          <EmptyMessage
            icon="timer-outline"
            title="No timers yet"
            hint="Tap + to make a countdown for half-time or the warm-up."
          />
        }
        bottomPadding={CREATE_BUTTON_CLEARANCE}
      />
      <CreateButton label="New timer" onPress={createSequence} />
    </View>
  );
}
