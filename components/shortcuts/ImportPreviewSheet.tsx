import { formatCount } from '../../lib/domain/text';
import { useRuntime } from '../../lib/runtime/AppProvider';
import type { ImportPlan } from '../../lib/shortcuts/importPlan';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { useSheet } from '../ui/SheetStack';

function NameList({ noun, names }: { noun: string; names: string[] }) {
  if (names.length === 0) return null;
  return (
    <Section title={formatCount(names.length, noun)}>
      <AppText>{names.join(', ')}</AppText>
    </Section>
  );
}

export function ImportPreviewSheet({ plan }: { plan: ImportPlan }) {
  const { transfer } = useRuntime();
  const { close } = useSheet();
  const { cards, sequences, skippedCount } = plan;
  const hasAdditions = cards.length + sequences.length > 0;

  function applyImport() {
    close();
    transfer.applyImport(plan);
  }

  return (
    <Sheet
      title={hasAdditions ? 'Add these?' : 'Nothing new to add'}
      footer={
        hasAdditions ? (
          <Button title="Add all" ignoresDoubleTap onPress={applyImport} />
        ) : (
          <Button title="Done" variant="outlined" onPress={close} />
        )
      }
      secondaryFooter={hasAdditions && <Button title="Cancel" variant="outlined" onPress={close} />}
    >
      <NameList noun="shortcut" names={cards.map(({ title }) => title)} />
      <NameList noun="timer" names={sequences.map(({ name }) => name)} />
      {skippedCount > 0 && (
        <AppText tone="subdued">
          Already on this phone, and left as they are: {skippedCount}.
        </AppText>
      )}
    </Sheet>
  );
}
