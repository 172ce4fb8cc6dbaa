import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/dimensions';
import { useStoreValue } from '../../lib/runtime/hooks';
import { usePalette } from '../ui/theme';

const STATES = {
  connected: { label: 'Connected', tone: 'success' },
  reconnecting: { label: 'Connection interrupted', tone: 'amber' },
  lost: { label: 'Connection lost', tone: 'danger' },
} as const;

export function ConnectionDot() {
  const palette = usePalette();
  const { label, tone } = useStoreValue('session', ({ status, retry }) => {
    if (status === 'connected') return STATES.connected;
    return retry?.hasReachedMaxDelay ? STATES.lost : STATES.reconnecting;
  });
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.dot, { backgroundColor: palette[tone] }]}
    />
  );
}

const styles = StyleSheet.create({ dot: { width: 10, height: 10, borderRadius: RADIUS.full } });
