import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { Stores } from '../stores/stores';
import type { Scheduler } from './scheduler';

const IMPACT_STYLES = {
  light: ImpactFeedbackStyle.Light,
  medium: ImpactFeedbackStyle.Medium,
  strong: ImpactFeedbackStyle.Heavy,
};
const SECOND_PULSE_DELAY_MS = 120;

export type Haptics = ReturnType<typeof createHaptics>;

export function createHaptics({ stores, scheduler }: { stores: Stores; scheduler: Scheduler }) {
  function playPulse() {
    const strength = stores.settings.getState().haptics;
    if (strength === 'off') return;
    // `impactAsync` rejects on a device without a vibrator, which must not affect the tap.
    impactAsync(IMPACT_STYLES[strength]).catch(() => {});
  }

  return {
    playPulse,
    playRefusal() {
      playPulse();
      scheduler.scheduleOnce(playPulse, SECOND_PULSE_DELAY_MS);
    },
  };
}
