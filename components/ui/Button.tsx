import type { ColorRole } from '../../constants/colors';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../../constants/dimensions';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type ControlProps } from './Tappable';
import { createStyleHook, selectStyles } from './theme';

const TEXT_TONES = {
  primary: 'onFill',
  danger: 'onFill',
  inverse: 'page',
  outlined: 'text',
  plain: 'accent',
} satisfies Record<string, ColorRole>;

interface ButtonProps extends ControlProps {
  title: string;
  /** The accessible name, when `title` alone is ambiguous. */
  label?: string;
  variant?: keyof typeof TEXT_TONES;
  tone?: ColorRole;
  icon?: IconName;
  iconTone?: ColorRole;
  isSmall?: boolean;
  hasLimitedScale?: boolean;
}

export function Button({
  title,
  label,
  variant = 'primary',
  tone,
  icon,
  iconTone,
  isSmall = false,
  hasLimitedScale,
  style,
  ...controlProps
}: ButtonProps) {
  const styles = useStyles();
  const textTone = tone ?? TEXT_TONES[variant];
  return (
    <Tappable
      label={label ?? title}
      style={[selectStyles(styles, 'button', variant, { isSmall }), style]}
      {...controlProps}
    >
      {icon && <Icon name={icon} size={isSmall ? 18 : 20} tone={iconTone ?? textTone} />}
      <AppText
        variant={isSmall ? 'label' : 'headline'}
        tone={textTone}
        hasLimitedScale={hasLimitedScale}
        isCentered
      >
        {title}
      </AppText>
    </Tappable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
  },
  isSmall: { minHeight: MIN_TARGET_SIZE, gap: 6, paddingHorizontal: SPACE.md },
  primary: { backgroundColor: palette.accent },
  danger: { backgroundColor: palette.danger },
  inverse: { backgroundColor: palette.text },
  outlined: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.border },
  plain: {},
}));
