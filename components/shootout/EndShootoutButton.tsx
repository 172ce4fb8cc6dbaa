import type { StyleProp, ViewStyle } from 'react-native';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { Button } from '../ui/Button';

export function EndShootoutButton({ style }: { style?: StyleProp<ViewStyle> }) {
  const { submitCommand } = useRuntime();
  return (
    <Button
      title="End shootout"
      variant="outlined"
      tone="danger"
      isSmall
      hasLimitedScale
      sendsCommand
      ignoresDoubleTap
      onPress={() => submitCommand({ type: 'shootout.end', params: {} })}
      style={style}
    />
  );
}
