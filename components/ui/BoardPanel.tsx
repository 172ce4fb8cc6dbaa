import { View, type ViewProps } from 'react-native';
import { PALETTES } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/dimensions';
import { createStyleHook, PaletteContext } from './theme';

/** The dark panel that mirrors the LED board. Its children use the board palette. */
export function BoardPanel({ style, children, ...viewProps }: ViewProps) {
  return (
    <View style={[useStyles().panel, style]} {...viewProps}>
      <PaletteContext value={PALETTES.board}>{children}</PaletteContext>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  panel: {
    padding: SPACE.lg,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: palette === PALETTES.light ? palette.board : palette.border,
    backgroundColor: palette.board,
  },
}));
