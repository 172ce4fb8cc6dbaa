import { RADIUS, SPACE } from '../../constants/dimensions';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Tappable } from '../ui/Tappable';
import { createStyleHook } from '../ui/theme';

/** On Game: names the playlist that covers the board, and takes it off. */
export function PlayingMediaButton({ name }: { name: string }) {
  const styles = useStyles();
  const { submitCommand } = useRuntime();
  return (
    <Tappable
      label={`Stop media, ${name}`}
      sendsCommand
      onPress={() => submitCommand({ type: 'media.stop', params: {} })}
      style={styles.target}
    >
      <Row gap={6} style={styles.pill}>
        <Icon name="images" size={15} tone="subdued" />
        <AppText variant="smallLabel" numberOfLines={1} hasLimitedScale>
          {name}
        </AppText>
        <AppText variant="smallLabel" tone="accent" hasLimitedScale style={styles.action}>
          Stop
        </AppText>
      </Row>
    </Tappable>
  );
}

const useStyles = createStyleHook((palette) => ({
  target: { maxWidth: '62%', justifyContent: 'center' },
  pill: {
    minHeight: 32,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: palette.accent,
  },
  action: { flexShrink: 0 },
}));
