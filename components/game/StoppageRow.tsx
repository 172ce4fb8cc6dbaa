import type { StyleProp, ViewStyle } from 'react-native';
import { RADIUS, SPACE } from '../../constants/dimensions';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { useStoreValue } from '../../lib/runtime/hooks';
import { AppText } from '../ui/AppText';
import { layoutStyles } from '../ui/layoutStyles';
import { useOpenSheet } from '../ui/SheetStack';
import { Surface } from '../ui/Surface';
import { Switch } from '../ui/Switch';
import { Tappable } from '../ui/Tappable';
import { createStyleHook } from '../ui/theme';
import { StoppageSheet } from './StoppageSheet';

export function StoppageRow({ style }: { style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const { submitCommand } = useRuntime();
  const openSheet = useOpenSheet();
  const isEnabled = useStoreValue('scoreboard', ({ clock }) => !!clock?.stoppageEnabled);
  const minutes = useStoreValue('scoreboard', ({ clock }) => clock?.stoppageMin);
  if (minutes === undefined) return null;

  return (
    <Surface style={[styles.row, style]}>
      <AppText variant="label" hasLimitedScale style={layoutStyles.fill}>
        Stoppage time
      </AppText>
      <Tappable
        label={`Stoppage minutes, ${minutes}`}
        sendsCommand
        onPress={() => openSheet(<StoppageSheet currentMinutes={minutes} />)}
        style={styles.minutes}
      >
        <AppText variant="label" hasLimitedScale>
          {minutes} min
        </AppText>
      </Tappable>
      <Switch
        label="Stoppage time"
        isOn={isEnabled}
        sendsCommand
        onChange={(enabled) =>
          submitCommand({ type: 'stoppage.set', params: { enabled, minutes } })
        }
      />
    </Surface>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.xs,
    paddingLeft: SPACE.md,
  },
  minutes: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.page,
  },
}));
