import type { ReactNode } from 'react';
import { RADIUS, SPACE } from '../../constants/dimensions';
import { Tappable, type ControlProps } from './Tappable';
import { createStyleHook, selectStyles } from './theme';

interface ChoiceProps extends ControlProps {
  label: string;
  isSelected: boolean;
  children: ReactNode;
}

/** One tile of a single-choice group. */
export function Choice({ isSelected, style, ...controlProps }: ChoiceProps) {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-checked={isSelected}
      style={[selectStyles(styles, 'tile', { isSelected }), style]}
      {...controlProps}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  tile: {
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs + 1,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.page,
  },
  isSelected: { padding: SPACE.xs, borderWidth: 2, borderColor: palette.accent },
}));
