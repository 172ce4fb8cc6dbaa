import { View } from 'react-native';
import { RADIUS } from '../../constants/dimensions';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { Tappable } from '../ui/Tappable';
import { createStyleHook, selectStyles } from '../ui/theme';
import { useWindowLayout } from '../ui/useWindowLayout';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface KeypadProps {
  disabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export function Keypad({ disabled, onDigit, onDelete }: KeypadProps) {
  const styles = useStyles();
  const { isCompact } = useWindowLayout();
  const keyStyle = selectStyles(styles, 'key', { isCompact });

  const renderDigit = (digit: string) => (
    <Tappable
      key={digit}
      label={digit}
      disabled={disabled}
      onPress={() => onDigit(digit)}
      style={[keyStyle, styles.digitKey]}
    >
      <AppText variant="largeTitle" hasLimitedScale>
        {digit}
      </AppText>
    </Tappable>
  );

  return (
    <View style={layoutStyles.list}>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits[0]}>{digits.map(renderDigit)}</Row>
      ))}
      <Row>
        <View style={keyStyle} />
        {renderDigit('0')}
        <Tappable label="Delete digit" disabled={disabled} onPress={onDelete} style={keyStyle}>
          <Icon name="backspace-outline" size={26} />
        </Tappable>
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  key: {
    flex: 1,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  isCompact: { height: 52 },
  digitKey: { borderColor: palette.border, backgroundColor: palette.surface },
}));
