import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../../constants/dimensions';
import { VOLUME_RANGE } from '../../lib/protocol/limits';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { useCanSend, useStoreValue } from '../../lib/runtime/hooks';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { usePalette } from '../ui/theme';

const VOLUME_PER_PULSE = 5;

export function VolumeSlider() {
  const palette = usePalette();
  const runtime = useRuntime();
  const canSend = useCanSend();
  const optimisticVolume = useStoreValue('optimistic', (state) => state.volume);
  const volume = useStoreValue(
    'scoreboard',
    ({ playback }) => optimisticVolume ?? playback?.volume ?? 0,
  );

  function changeVolume(value: number) {
    const nextVolume = Math.round(value);
    if (nextVolume === volume) return;
    const hasCrossedPulse =
      Math.floor(nextVolume / VOLUME_PER_PULSE) !== Math.floor(volume / VOLUME_PER_PULSE);
    if (hasCrossedPulse) runtime.haptics.playPulse();
    runtime.volume.setVolume(nextVolume);
  }

  return (
    <Row style={!canSend && styles.disabled}>
      <Icon name={volume === 0 ? 'volume-mute' : 'volume-medium'} tone="subdued" />
      <Slider
        accessibilityLabel="Volume"
        aria-valuenow={volume}
        aria-disabled={!canSend}
        value={volume}
        minimumValue={VOLUME_RANGE.min}
        maximumValue={VOLUME_RANGE.max}
        step={1}
        disabled={!canSend}
        onValueChange={changeVolume}
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.switchTrack}
        thumbTintColor={palette.text}
        style={styles.slider}
      />
      <AppText variant="label" aria-hidden hasLimitedScale style={styles.value}>
        {volume}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: MIN_TARGET_SIZE },
  value: { minWidth: 34, textAlign: 'right', fontVariant: ['tabular-nums'] },
  disabled: { opacity: 0.4 },
});
