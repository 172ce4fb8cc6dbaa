const CHECK_INTERVAL_MS = 250;
const CHECKS_PER_PING = 4;
const MAX_SILENT_CHECK_COUNT = 16;

export interface LivenessMonitor {
  recordInboundMessage: () => void;
  stop: () => void;
}

/**
 * Calls `onSilence` after 4 s without an inbound message; Socket.IO alone takes 45 s.
 *
 * Three rules prevent a false alarm:
 * - It counts timer callbacks, not elapsed time, so a blocked JS thread is not silence.
 * - It is armed only by the first ack, so a server that ignores `ping` stays connected.
 * - It pings every second and accepts late acks, so a slow server still sends a message a second.
 */
export function startLivenessMonitor(
  sendPing: (onAck: () => void) => void,
  onSilence: () => void,
): LivenessMonitor {
  let isArmed = false;
  let checkCount = 0;
  let silentCheckCount = 0;

  function handlePingAck() {
    isArmed = true;
    silentCheckCount = 0;
  }

  const interval = setInterval(() => {
    checkCount += 1;
    silentCheckCount += 1;
    if (isArmed && silentCheckCount >= MAX_SILENT_CHECK_COUNT) onSilence();
    else if (checkCount % CHECKS_PER_PING === 0) sendPing(handlePingAck);
  }, CHECK_INTERVAL_MS);
  sendPing(handlePingAck);

  return {
    recordInboundMessage: () => {
      silentCheckCount = 0;
    },
    stop: () => clearInterval(interval),
  };
}
