import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/dimensions';
import { getActionTag } from '../../lib/shortcuts/actions';
import type { CardContent } from '../../lib/shortcuts/cards';
import { AppText } from '../ui/AppText';
import { getGradientColors, getOutlineColor } from '../ui/colorContrast';
import { Icon, type IconName } from '../ui/Icon';
import { Meter } from '../ui/Meter';
import { Row } from '../ui/Row';
import { usePalette } from '../ui/theme';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

export interface CardMark {
  text: string;
  icon: IconName;
}

interface CardFaceProps {
  card: CardContent;
  mark?: CardMark;
  progress?: { stepIndex: number; stepCount: number };
}

/** A card's appearance, shared by the grid, edit mode and the editor's preview. */
export function CardFace({ card, mark, progress }: CardFaceProps) {
  const { gradient, textColor: color } = getGradientColors(card.colour);
  const borderColor = getOutlineColor(card.colour, usePalette());
  const outlineStyle = borderColor !== card.colour && { borderWidth: 1, borderColor };
  const summary = progress
    ? `Step ${progress.stepIndex + 1} of ${progress.stepCount}`
    : card.actions.map(getActionTag).join(' · ');

  return (
    <LinearGradient
      colors={gradient}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={[styles.card, outlineStyle]}
    >
      <Row style={styles.topRow}>
        <Icon name={card.icon} size={30} color={color} />
        {mark && (
          <Row gap={SPACE.xs} style={[styles.mark, { borderColor: color }]}>
            <Icon name={mark.icon} size={12} color={color} />
            <AppText variant="caption" hasLimitedScale style={{ color }}>
              {mark.text}
            </AppText>
          </Row>
        )}
      </Row>
      <View style={styles.text}>
        <AppText
          variant="headline"
          numberOfLines={2}
          hasLimitedScale
          style={[styles.title, { color }]}
        >
          {card.title}
        </AppText>
        <AppText variant="footnote" numberOfLines={1} hasLimitedScale style={{ color }}>
          {summary}
        </AppText>
      </View>
      {progress && (
        <View style={styles.progress}>
          <Meter percent={(100 * (progress.stepIndex + 1)) / progress.stepCount} color={color} />
        </View>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    height: 134,
    justifyContent: 'space-between',
    padding: 14,
    paddingBottom: 18,
    borderRadius: RADIUS.xl,
  },
  topRow: { justifyContent: 'space-between', alignItems: 'flex-start' },
  mark: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: RADIUS.full, borderWidth: 1 },
  text: { gap: 2 },
  title: { fontWeight: '700' },
  progress: { position: 'absolute', left: 14, right: 14, bottom: SPACE.sm },
});
