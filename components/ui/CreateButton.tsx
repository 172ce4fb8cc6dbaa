import { StyleSheet } from 'react-native';
import { FLOATING_SHADOW } from '../../constants/colors';
import { LARGE_TARGET_SIZE, SPACE } from '../../constants/dimensions';
import { IconButton } from './IconButton';

/** The height that the button covers at the bottom of a screen. */
export const CREATE_BUTTON_CLEARANCE = LARGE_TARGET_SIZE + SPACE.xl;

export function CreateButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <IconButton
      icon="add"
      label={label}
      variant="filled"
      size={LARGE_TARGET_SIZE}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', right: SPACE.lg, bottom: SPACE.lg, boxShadow: FLOATING_SHADOW },
});
