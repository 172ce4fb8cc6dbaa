import { RADIUS, SPACE } from '../../constants/dimensions';
import { getOppositeSide } from '../../lib/domain/scoreboard';
import { createKickCommand } from '../../lib/domain/shootout';
import type { Command } from '../../lib/protocol/commands';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Tappable } from '../ui/Tappable';
import { createStyleHook, selectStyles } from '../ui/theme';
import { useDoubleTapGuard } from '../ui/useDoubleTapGuard';
import { useWindowLayout } from '../ui/useWindowLayout';
import type { ShootoutProps } from './ActiveShootout';
import { EndShootoutButton } from './EndShootoutButton';

const KICK_BUTTONS = [
  { result: 'scored', title: 'Scored', icon: 'checkmark-circle' },
  { result: 'missed', title: 'Missed', icon: 'close-circle' },
] as const;

export function KickControls({ teams, record, status }: ShootoutProps) {
  const styles = useStyles();
  const { submitCommand } = useRuntime();
  const { isCompact, isNarrow } = useWindowLayout();
  // Shared by all three buttons: a thumb that lands on two of them records one result.
  const guardDoubleTap = useDoubleTapGuard();
  const { firstSide, regularRounds, results } = record;
  const isDecided = status.winningSide !== null;
  const submitOnce = (command: Command) => guardDoubleTap(() => submitCommand(command));

  const hasKicks = results.length > 0;
  const firstTeamId = teams[getOppositeSide(firstSide)].id;
  const secondaryCommand: Command = hasKicks
    ? { type: 'shootout.undo', params: { kickIndex: results.length - 1 } }
    : { type: 'shootout.start', params: { firstTeamId, regularRounds } };
  const secondaryIcon = hasKicks ? 'arrow-undo-outline' : 'swap-horizontal';

  return (
    <>
      <Row>
        {KICK_BUTTONS.map(({ result, title, icon }) => (
          <Tappable
            key={result}
            label={title}
            disabled={isDecided}
            sendsCommand
            onPress={() => submitOnce(createKickCommand(teams, firstSide, results.length, result))}
            style={selectStyles(styles, 'kickButton', result, { isCompact })}
          >
            <Icon name={icon} size={isCompact ? 24 : 32} tone="onFill" />
            <AppText variant="headline" tone="onFill" hasLimitedScale>
              {title}
            </AppText>
          </Tappable>
        ))}
      </Row>
      <Row>
        <Button
          title={hasKicks ? 'Undo last kick' : 'Swap first team'}
          icon={isNarrow ? undefined : secondaryIcon}
          variant="outlined"
          isSmall
          hasLimitedScale
          sendsCommand
          onPress={() => submitOnce(secondaryCommand)}
          style={styles.secondaryButton}
        />
        <EndShootoutButton style={styles.secondaryButton} />
      </Row>
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  kickButton: {
    flex: 1,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.lg,
  },
  isCompact: { height: 64, flexDirection: 'row' },
  scored: { backgroundColor: palette.success },
  missed: { backgroundColor: palette.danger },
  secondaryButton: { flex: 1, minHeight: 48, paddingHorizontal: SPACE.xs },
}));
