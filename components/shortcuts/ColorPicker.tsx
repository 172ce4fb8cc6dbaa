import { View } from 'react-native';
import { CARD_COLORS } from '../../lib/shortcuts/cards';
import { Choice } from '../ui/Choice';
import { getOutlineColor, getReadableTextColor } from '../ui/colorContrast';
import { Icon } from '../ui/Icon';
import { usePalette } from '../ui/theme';
import { pickerStyles } from './pickerStyles';

export function ColorPicker({
  color,
  onChange,
}: {
  color: string;
  onChange: (color: string) => void;
}) {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label="Colour" style={pickerStyles.grid}>
      {Object.entries(CARD_COLORS).map(([name, swatch]) => {
        const isSelected = swatch === color;
        const borderColor = isSelected ? palette.text : getOutlineColor(swatch, palette);
        return (
          <Choice
            key={name}
            label={name}
            isSelected={isSelected}
            onPress={() => onChange(swatch)}
            style={[pickerStyles.tile, { backgroundColor: swatch, borderColor }]}
          >
            {isSelected && <Icon name="checkmark" size={24} color={getReadableTextColor(swatch)} />}
          </Choice>
        );
      })}
    </View>
  );
}
