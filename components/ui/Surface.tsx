import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '../../constants/dimensions';
import { createStyleHook } from './theme';

/** A flat, bordered card. */
export function Surface({ style, ...viewProps }: ViewProps) {
  return <View style={[useStyles().surface, style]} {...viewProps} />;
}

const useStyles = createStyleHook((palette) => ({
  surface: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
