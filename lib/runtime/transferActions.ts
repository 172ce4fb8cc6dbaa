import { randomUUID } from 'expo-crypto';
import type { ParseResult } from '../domain/numbers';
import {
  EXPORT_FILE_NAME,
  FILE_TOO_LARGE_MESSAGE,
  MAX_FILE_BYTES,
  parseExportFile,
  serializeExportFile,
  type ExportContent,
} from '../shortcuts/exportFile';
import { createImportPlan, type ImportPlan } from '../shortcuts/importPlan';
import type { CardActions } from './cardActions';
import type { RuntimeCore } from './runtimeCore';

export function createTransferActions(core: RuntimeCore, cards: CardActions) {
  const { stores, services, notifier } = core;

  function getContent(): ExportContent {
    return { cards: cards.getCards(), sequences: stores.sequences.getState().sequences };
  }

  async function readImportFile(): Promise<ParseResult<ImportPlan> | null> {
    const file = await services.fileTransfer.pickFile();
    if (!file) return null;
    if (file.byteCount > MAX_FILE_BYTES) return { ok: false, message: FILE_TOO_LARGE_MESSAGE };
    const content = parseExportFile(await file.readText());
    return content.ok ? createImportPlan(getContent(), content.value, randomUUID) : content;
  }

  return {
    exportFile: () =>
      services.fileTransfer
        .shareFile(EXPORT_FILE_NAME, serializeExportFile(getContent()))
        .catch(() =>
          notifier.showError('The file could not be shared. Check the phone’s storage.'),
        ),

    /** Resolves to null when the user picks no file. Changes nothing. */
    pickImportFile: (): Promise<ParseResult<ImportPlan> | null> =>
      readImportFile().catch(() => ({
        ok: false,
        message: 'This file could not be opened as text. Save it to the phone and try again.',
      })),

    applyImport(plan: ImportPlan) {
      const content = getContent();
      if (!cards.setCards([...content.cards, ...plan.cards])) return;
      stores.sequences.setState({ sequences: [...content.sequences, ...plan.sequences] });
    },
  };
}
