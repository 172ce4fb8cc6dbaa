import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/dimensions';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { useStoreValue } from '../../lib/runtime/hooks';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { createStyleHook, selectStyles } from './theme';
import { useAnnouncement } from './useAnnouncement';

/** Shows the runtime's current toast above every screen and sheet. A tap dismisses it. */
export function Toast() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { notifier } = useRuntime();
  const toast = useStoreValue('feedback', (feedback) => feedback.toast);
  useAnnouncement(toast?.message);
  if (!toast) return null;

  const isError = toast.kind === 'error';
  const tone = isError ? 'onFill' : 'text';
  return (
    <View role="alert" style={[styles.container, { top: insets.top + SPACE.xs }]}>
      <Tappable
        label={toast.message}
        accessibilityHint="Dismisses this message"
        onPress={notifier.dismissToast}
        style={selectStyles(styles, 'toast', { isError })}
      >
        <Icon name={isError ? 'alert-circle' : 'information-circle'} tone={tone} />
        <AppText variant="label" tone={tone}>
          {toast.message}
        </AppText>
      </Tappable>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: {
    position: 'absolute',
    left: SPACE.md,
    right: SPACE.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: palette.subdued,
    backgroundColor: palette.surface,
    boxShadow: FLOATING_SHADOW,
  },
  isError: { borderColor: palette.danger, backgroundColor: palette.danger },
}));
