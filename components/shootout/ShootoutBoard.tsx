import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/dimensions';
import { SIDES } from '../../lib/protocol/models';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { BoardPanel } from '../ui/BoardPanel';
import { KitDot } from '../ui/KitDot';
import { layoutStyles } from '../ui/layoutStyles';
import { Numerals } from '../ui/Numerals';
import { Row } from '../ui/Row';
import { useWindowLayout } from '../ui/useWindowLayout';
import type { ShootoutProps } from './ActiveShootout';
import { KickMark } from './KickMark';

const SIZES = {
  compact: { nameHeight: 38, markSize: 30, scoreSize: 38 },
  phone: { nameHeight: 68, markSize: 38, scoreSize: 60 },
  tablet: { nameHeight: 100, markSize: 56, scoreSize: 92 },
};

/** Both teams' kicks share one scroll view, so that rounds stay aligned; the names overlay it. */
export function ShootoutBoard({ teams, status, record: { regularRounds } }: ShootoutProps) {
  const { isCompact, isTablet } = useWindowLayout();
  const scrollView = useRef<ScrollView>(null);
  const phoneSizes = isCompact ? SIZES.compact : SIZES.phone;
  const { nameHeight, markSize, scoreSize } = isTablet ? SIZES.tablet : phoneSizes;
  const roundCount = Math.max(regularRounds, status.round);

  function showLatestRound() {
    // Scrolling sooner would hide the current round behind the pending ones.
    if (status.round >= regularRounds) scrollView.current?.scrollToEnd({ animated: false });
  }

  return (
    <BoardPanel style={isCompact && styles.compactPanel}>
      <Row style={styles.statusRow}>
        <AppText variant="overline" tone="subdued" hasLimitedScale>
          Round {status.round}
        </AppText>
        {status.isSuddenDeath && <Badge text="Sudden death" tone="clockDigits" icon="flash" />}
      </Row>
      <View>
        <ScrollView
          ref={scrollView}
          horizontal
          onLayout={showLatestRound}
          onContentSizeChange={showLatestRound}
        >
          <View>
            {SIDES.map((side) => (
              <Row key={side} style={{ marginTop: nameHeight }}>
                {Array.from({ length: roundCount }, (_, index) => (
                  <KickMark
                    key={index}
                    label={`${teams[side].name} kick ${index + 1}`}
                    result={status.resultsBySide[side][index]}
                    isNext={side === status.kickingSide && index === status.round - 1}
                    size={markSize}
                  />
                ))}
              </Row>
            ))}
          </View>
        </ScrollView>
        {SIDES.map((side, index) => (
          <Row
            key={side}
            accessible
            aria-label={`${teams[side].name}, ${status.scores[side]} scored`}
            style={[styles.nameRow, { height: nameHeight, top: index * (nameHeight + markSize) }]}
          >
            <KitDot color={teams[side].colour} />
            <AppText variant="headline" numberOfLines={1} hasLimitedScale style={layoutStyles.fill}>
              {teams[side].name}
            </AppText>
            <Numerals size={scoreSize}>{status.scores[side]}</Numerals>
          </Row>
        ))}
      </View>
    </BoardPanel>
  );
}

const styles = StyleSheet.create({
  compactPanel: { paddingTop: SPACE.sm, padding: SPACE.md },
  statusRow: { minHeight: 26, justifyContent: 'space-between' },
  nameRow: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
