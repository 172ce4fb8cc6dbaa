import type { Services } from '../services/services';
import { createStores } from '../stores/stores';
import { createDiagnosticsLog } from './diagnosticsLog';
import { createHaptics } from './haptics';
import { createNotifier } from './notifier';
import { createPrompts } from './prompts';
import { createScheduler } from './scheduler';

export type RuntimeCore = ReturnType<typeof createRuntimeCore>;

/** Creates the parts that every runtime module depends on. */
export function createRuntimeCore(services: Services) {
  const { stores, loadStores, reportStorageProblem } = createStores();
  const scheduler = createScheduler();
  const haptics = createHaptics({ stores, scheduler });
  return {
    services,
    stores,
    loadStores,
    reportStorageProblem,
    scheduler,
    haptics,
    notifier: createNotifier({ stores, scheduler, haptics }),
    prompts: createPrompts({ stores }),
    log: createDiagnosticsLog({ stores }),
  };
}
