import { StyleSheet } from 'react-native';
import { LARGE_TARGET_SIZE, SPACE } from '../../constants/dimensions';
import { SIDES, type BySide, type Side, type Team } from '../../lib/protocol/models';
import { AppText } from '../ui/AppText';
import { Choice } from '../ui/Choice';
import { getOutlineColor, getReadableTextColor } from '../ui/colorContrast';
import { Icon } from '../ui/Icon';
import { KitDot } from '../ui/KitDot';
import { Row } from '../ui/Row';
import { usePalette } from '../ui/theme';

interface TeamPickerProps {
  teams: BySide<Team>;
  selectedSide: Side | null;
  onChange: (side: Side) => void;
}

export function TeamPicker({ teams, selectedSide, onChange }: TeamPickerProps) {
  const palette = usePalette();
  return (
    <Row role="radiogroup" aria-label="Team" style={styles.row}>
      {SIDES.map((side) => {
        const { name, colour } = teams[side];
        const isSelected = side === selectedSide;
        const textColor = isSelected ? getReadableTextColor(colour) : palette.text;
        const kitStyle = { backgroundColor: colour, borderColor: getOutlineColor(colour, palette) };
        return (
          <Choice
            key={side}
            label={name}
            isSelected={isSelected}
            onPress={() => onChange(side)}
            style={[styles.team, isSelected ? kitStyle : { backgroundColor: palette.surface }]}
          >
            {isSelected ? (
              <Icon name="checkmark" size={18} color={textColor} />
            ) : (
              <KitDot color={colour} />
            )}
            <AppText variant="label" numberOfLines={2} hasLimitedScale style={{ color: textColor }}>
              {name}
            </AppText>
          </Choice>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  team: {
    flex: 1,
    minHeight: LARGE_TARGET_SIZE,
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: SPACE.sm,
  },
});
