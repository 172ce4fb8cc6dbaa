import type { ColorRole } from '../../constants/colors';
import { MIN_TARGET_SIZE, RADIUS } from '../../constants/dimensions';
import { getTintColor } from './colorContrast';
import { Icon, type IconName } from './Icon';
import { Tappable, type ControlProps } from './Tappable';
import { createStyleHook, selectStyles } from './theme';

interface IconButtonProps extends ControlProps {
  icon: IconName;
  label: string;
  variant?: 'plain' | 'outlined' | 'tinted' | 'filled';
  tone?: ColorRole;
  size?: number;
  /** Makes the button a switch. */
  isChecked?: boolean;
}

export function IconButton({
  icon,
  variant = 'plain',
  tone = 'text',
  size = MIN_TARGET_SIZE,
  isChecked,
  style,
  ...controlProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Tappable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      style={[selectStyles(styles, 'button', variant), { width: size, height: size }, style]}
      {...controlProps}
    >
      <Icon name={icon} size={Math.round(size / 2)} tone={variant === 'filled' ? 'onFill' : tone} />
    </Tappable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  plain: {},
  outlined: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.border },
  tinted: {
    backgroundColor: getTintColor('accent', palette),
    borderWidth: 1,
    borderColor: palette.accent,
  },
  filled: { backgroundColor: palette.accent },
}));
