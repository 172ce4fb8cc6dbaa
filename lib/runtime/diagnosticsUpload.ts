import type { Connection } from '../connection/connection';
import { selectCanSend } from '../stores/sessionStore';
import type { RuntimeCore } from './runtimeCore';

const UPLOAD_INTERVAL_MS = 30_000;

/** Sends unsent log entries to the desktop program, only while the diagnostics switch is on. */
export function startDiagnosticsUpload({ stores, scheduler }: RuntimeCore, connection: Connection) {
  let isUploading = false;

  async function uploadEntries() {
    const { entries, unsentCount } = stores.log.getState();
    const isAllowed =
      stores.settings.getState().diagnostics && selectCanSend(stores.session.getState());
    if (!isAllowed || isUploading || unsentCount === 0) return;

    const logEntries = entries.slice(-unsentCount);
    isUploading = true;
    const result = await connection.send({ type: 'diagnostics.send', params: { logEntries } });
    isUploading = false;
    if (result.status !== 'ok') return;

    // The log may have grown or been cleared while the command was in flight.
    const lastSentEntry = logEntries[logEntries.length - 1];
    stores.log.setState((log) => ({
      unsentCount:
        log.entries.length - 1 - log.entries.findIndex((entry) => entry === lastSentEntry),
    }));
  }

  stores.session.subscribe(({ status }, previous) => {
    if (status === 'connected' && previous.status !== 'connected') void uploadEntries();
  });
  stores.settings.subscribe(({ diagnostics }, previous) => {
    if (diagnostics && !previous.diagnostics) void uploadEntries();
  });
  scheduler.scheduleRepeating(uploadEntries, UPLOAD_INTERVAL_MS);
}
