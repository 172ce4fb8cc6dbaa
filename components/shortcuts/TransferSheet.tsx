import { useState } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../lib/domain/text';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { useCards, useStoreValue } from '../../lib/runtime/hooks';
import { layoutStyles } from '../ui/layoutStyles';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { useOpenSheet, useSheet } from '../ui/SheetStack';
import { ImportPreviewSheet } from './ImportPreviewSheet';

export function TransferSheet() {
  const { transfer } = useRuntime();
  const openSheet = useOpenSheet();
  const { close } = useSheet();
  const cardCount = useCards().length;
  const sequenceCount = useStoreValue('sequences', ({ sequences }) => sequences.length);
  const [importError, setImportError] = useState<string | null>(null);

  async function importFile() {
    setImportError(null);
    const result = await transfer.pickImportFile();
    if (!result) return;
    if (!result.ok) return setImportError(result.message);
    close();
    openSheet(<ImportPreviewSheet plan={result.value} />);
  }

  return (
    <Sheet title="Export and import">
      <View style={layoutStyles.list}>
        {importError && <Notice title="Nothing was imported" message={importError} />}
        <ListRow
          icon="share-outline"
          title="Export"
          subtitle={`${formatCount(cardCount, 'shortcut')} and ${formatCount(sequenceCount, 'timer')}, in one file`}
          ignoresDoubleTap
          onPress={transfer.exportFile}
        />
        <ListRow
          icon="download-outline"
          title="Import"
          subtitle="Add the ones from an exported file"
          ignoresDoubleTap
          onPress={importFile}
        />
      </View>
    </Sheet>
  );
}
