import { useEffect, useRef } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import type { Side, Team } from '../../lib/protocol/models';
import { useIsConnected, useShownScore } from '../../lib/runtime/hooks';
import { layoutStyles } from '../ui/layoutStyles';
import { Numerals } from '../ui/Numerals';
import { NumeralsBox } from '../ui/NumeralsBox';
import { useOpenSheet } from '../ui/SheetStack';
import { Tappable } from '../ui/Tappable';
import { useWindowLayout } from '../ui/useWindowLayout';
import { ScoreSheet } from './ScoreSheet';

const ROLL_DISTANCE = 14;

/** Rolls the number up for a higher `score` and down for a lower one. */
function useRollStyle(score: number) {
  const offset = useSharedValue(0);
  const previousScore = useRef(score);

  useEffect(() => {
    const distance = Math.sign(score - previousScore.current) * ROLL_DISTANCE;
    previousScore.current = score;
    if (distance === 0) return;
    offset.set(
      withSequence(withTiming(distance, { duration: 0 }), withTiming(0, { duration: 160 })),
    );
  }, [score, offset]);

  return useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
}

export function ScoreDisplay({ side, team }: { side: Side; team: Team }) {
  const openSheet = useOpenSheet();
  const { isCompact } = useWindowLayout();
  const score = useShownScore(side) ?? 0;
  const isConnected = useIsConnected();
  const rollStyle = useRollStyle(score);

  return (
    <Tappable
      label={`${team.name} score ${score}`}
      accessibilityHint="Opens a field to type the score"
      sendsCommand
      staysOpaque={isConnected}
      onPress={() => openSheet(<ScoreSheet team={team} initialScore={score} />)}
      style={layoutStyles.grow}
    >
      <NumeralsBox digitCount={Math.max(2, String(score).length)} minHeight={isCompact ? 56 : 72}>
        {(fontSize) => (
          <Animated.View style={rollStyle}>
            <Numerals size={fontSize}>{score}</Numerals>
          </Animated.View>
        )}
      </NumeralsBox>
    </Tappable>
  );
}
