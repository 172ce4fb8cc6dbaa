import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/dimensions';
import { FONT_FAMILIES } from '../../constants/typography';
import { AppText } from '../ui/AppText';
import { BoardPanel } from '../ui/BoardPanel';
import { useWindowLayout } from '../ui/useWindowLayout';

export function Wordmark() {
  const { isNarrow, isCompact, isTablet } = useWindowLayout();
  const phoneFontSize = isNarrow ? 42 : 50;
  return (
    <BoardPanel style={[styles.panel, !isCompact && styles.spacious]}>
      <AppText
        role="heading"
        aria-label="Touchline"
        tone="clockDigits"
        allowFontScaling={false}
        isCentered
        style={{ fontFamily: FONT_FAMILIES.wordmark, fontSize: isTablet ? 76 : phoneFontSize }}
      >
        TOUCHLINE
      </AppText>
      <AppText variant={isNarrow ? 'footnote' : 'body'} tone="subdued" isCentered>
        Run the scoreboard from where you stand.
      </AppText>
    </BoardPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.xs },
  spacious: { paddingTop: SPACE.xl, paddingBottom: SPACE.xxl },
});
