import { LARGE_TARGET_SIZE, RADIUS } from '../../constants/dimensions';
import { SCORE_RANGE } from '../../lib/protocol/limits';
import type { Side, Team } from '../../lib/protocol/models';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { useShownScoreValue } from '../../lib/runtime/hooks';
import { getOutlineColor, getReadableTextColor } from '../ui/colorContrast';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Tappable } from '../ui/Tappable';
import { createStyleHook, usePalette } from '../ui/theme';
import { useWindowLayout } from '../ui/useWindowLayout';

const HEIGHT_FRACTION = 0.08;

export function ScoreButtons({ side, team }: { side: Side; team: Team }) {
  const styles = useStyles();
  const palette = usePalette();
  const { submitCommand, notifier } = useRuntime();
  const windowHeight = useWindowLayout().height;
  const isAtMin = useShownScoreValue(side, (score) => score === SCORE_RANGE.min);
  const isAtMax = useShownScoreValue(side, (score) => score === SCORE_RANGE.max);
  const params = { teamId: team.id };
  const height = Math.max(LARGE_TARGET_SIZE, Math.round(windowHeight * HEIGHT_FRACTION));

  async function increaseScore() {
    const isSent = await submitCommand({ type: 'score.inc', params });
    if (isSent) notifier.showOffer({ kind: 'scorer', side });
  }

  function decreaseScore() {
    notifier.withdrawOffer('scorer');
    void submitCommand({ type: 'score.dec', params });
  }

  const kitStyle = {
    backgroundColor: team.colour,
    borderColor: getOutlineColor(team.colour, palette),
  };
  return (
    <Row>
      <Tappable
        label={`Decrease ${team.name} score`}
        disabled={isAtMin}
        sendsCommand
        onPress={decreaseScore}
        style={[styles.button, styles.decrease, { height }]}
      >
        <Icon name="remove" size={24} />
      </Tappable>
      <Tappable
        label={`Increase ${team.name} score`}
        disabled={isAtMax}
        sendsCommand
        onPress={increaseScore}
        style={[styles.button, styles.increase, kitStyle, { height }]}
      >
        <Icon name="add" size={34} color={getReadableTextColor(team.colour)} />
      </Tappable>
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  decrease: { width: '32%', maxWidth: 72, borderColor: palette.border },
  increase: { flex: 1, minWidth: LARGE_TARGET_SIZE },
}));
