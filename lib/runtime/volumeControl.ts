import { BROADCAST_DELAY_MS } from '../protocol/limits';
import type { CommandSender } from './commandSender';
import type { RuntimeCore } from './runtimeCore';
import type { CancelTimer } from './scheduler';

/** Each command makes the server broadcast the whole library to every device. */
const MIN_SEND_INTERVAL_MS = 150;

/** Keeps one volume command in flight, and sends only the latest value of a drag. */
export function createVolumeControl({ stores, scheduler }: RuntimeCore, sender: CommandSender) {
  let pendingVolume: number | null = null;
  let isSending = false;
  let cancelRelease: CancelTimer | undefined;

  function releaseVolume() {
    pendingVolume = null;
    stores.optimistic.setState({ volume: null });
  }

  stores.session.subscribe(({ status }, previous) => {
    if (status !== previous.status) releaseVolume();
  });

  async function sendPendingVolumes() {
    isSending = true;
    while (pendingVolume !== null) {
      const volume = pendingVolume;
      pendingVolume = null;
      const [isSent] = await Promise.all([
        sender.submitCommand({ type: 'music.volume', params: { volume } }),
        new Promise<void>((resolve) => scheduler.scheduleOnce(resolve, MIN_SEND_INTERVAL_MS)),
      ]);
      if (!isSent) releaseVolume();
    }
    isSending = false;
    cancelRelease = scheduler.scheduleOnce(releaseVolume, BROADCAST_DELAY_MS);
  }

  return {
    setVolume(volume: number) {
      cancelRelease?.();
      pendingVolume = volume;
      stores.optimistic.setState({ volume });
      if (!isSending) void sendPendingVolumes();
    },
  };
}
