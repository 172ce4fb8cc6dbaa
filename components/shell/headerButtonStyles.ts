import { RADIUS, SPACE } from '../../constants/dimensions';
import { createStyleHook } from '../ui/theme';

export const useHeaderButtonStyles = createStyleHook((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  locked: { borderColor: palette.accent, backgroundColor: palette.accent },
  blackedOut: { borderColor: palette.danger, backgroundColor: palette.danger },
}));
