import { View } from 'react-native';
import { cardIconSchema, type CardContent } from '../../lib/shortcuts/cards';
import { Choice } from '../ui/Choice';
import { Icon } from '../ui/Icon';
import { usePalette } from '../ui/theme';
import { pickerStyles } from './pickerStyles';

interface IconPickerProps {
  icon: CardContent['icon'];
  onChange: (icon: CardContent['icon']) => void;
}

export function IconPicker({ icon, onChange }: IconPickerProps) {
  const backgroundColor = usePalette().surface;
  return (
    <View role="radiogroup" aria-label="Icon" style={pickerStyles.grid}>
      {cardIconSchema.options.map((name) => (
        <Choice
          key={name}
          label={`${name.replace('-', ' ')} icon`}
          isSelected={name === icon}
          onPress={() => onChange(name)}
          style={[pickerStyles.tile, { backgroundColor }]}
        >
          <Icon name={name} size={22} tone={name === icon ? 'accent' : 'subdued'} />
        </Choice>
      ))}
    </View>
  );
}
