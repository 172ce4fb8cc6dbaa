import { router } from 'expo-router';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { SPACE } from '../../constants/dimensions';
import { useStoreValue } from '../../lib/runtime/hooks';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { useOpenSheet } from '../ui/SheetStack';
import { MatchSheet } from './MatchSheet';

interface ModeButtonProps {
  title: string;
  icon: IconName;
  isActive?: boolean;
  onPress: () => void;
}

function ModeButton({ isActive, ...buttonProps }: ModeButtonProps) {
  return (
    <Button
      variant={isActive ? 'primary' : 'outlined'}
      iconTone={isActive ? 'onFill' : 'accent'}
      isSmall
      hasLimitedScale
      style={styles.button}
      {...buttonProps}
    />
  );
}

export function GameModeButtons({ style }: { style: StyleProp<ViewStyle> }) {
  const openSheet = useOpenSheet();
  const isShootoutActive = useStoreValue('scoreboard', ({ shootout }) => shootout?.active);
  return (
    <Row wraps style={[styles.row, style]}>
      <ModeButton
        title="Timer"
        icon="timer-outline"
        onPress={() => router.navigate('/game/timer')}
      />
      <ModeButton
        title="Shootout"
        icon={isShootoutActive ? 'disc' : 'disc-outline'}
        isActive={isShootoutActive}
        onPress={() => router.navigate('/game/shootout')}
      />
      <ModeButton title="Match" icon="trophy-outline" onPress={() => openSheet(<MatchSheet />)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch', alignContent: 'stretch' },
  button: { flexGrow: 1, minHeight: 48, gap: SPACE.xs, paddingHorizontal: SPACE.xs },
});
