import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { TextInput, View } from 'react-native';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '../../constants/dimensions';
import { MAX_FONT_SCALE } from '../../constants/typography';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { createStyleHook, selectStyles, usePalette } from './theme';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hidesLabel?: boolean;
  error?: string | null;
  /** Marks the field when its message is shown elsewhere, such as under a row of fields. */
  isInvalid?: boolean;
  /** For a field directly on the page, not on a surface. */
  isOnPage?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  hidesLabel,
  error,
  isInvalid,
  isOnPage,
  style,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  const sheet = useBottomSheetInternal(true);

  // @gorhom/bottom-sheet 5 moves above the keyboard only for an input that registers itself.
  function registerWithSheet(target: number) {
    sheet?.animatedKeyboardState.set({ ...sheet.animatedKeyboardState.get(), target });
  }

  return (
    <View style={[styles.field, style]}>
      {!hidesLabel && (
        <AppText variant="smallLabel" tone="subdued" aria-hidden>
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.subdued}
        selectionColor={palette.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        returnKeyType="done"
        disableFullscreenUI
        onFocus={({ nativeEvent }) => registerWithSheet(nativeEvent.target)}
        style={selectStyles(styles, 'input', { isOnPage, isInvalid: isInvalid || !!error })}
        {...inputProps}
      />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.page,
    color: palette.text,
    fontSize: 17,
  },
  isOnPage: { backgroundColor: palette.surface },
  isInvalid: { borderColor: palette.danger },
}));
