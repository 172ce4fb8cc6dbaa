import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/dimensions';
import { ANIMATION_NAMES } from '../../lib/domain/animations';
import { animationKindSchema, type AnimationKind } from '../../lib/protocol/models';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { useOpenSheet } from '../ui/SheetStack';
import { Tappable } from '../ui/Tappable';
import { TintedCircle } from '../ui/TintedCircle';
import { ANIMATION_TONES, AnimationIcon } from './AnimationIcon';
import { AnimationSheet } from './AnimationSheet';

const SHORT_NAMES: Record<AnimationKind, string> = {
  ...ANIMATION_NAMES,
  yellow: 'Yellow',
  red: 'Red',
  substitution: 'Sub',
};

export function AnimationButtons() {
  const openSheet = useOpenSheet();
  return (
    <Row gap={0}>
      {animationKindSchema.options.map((kind) => (
        <Tappable
          key={kind}
          label={ANIMATION_NAMES[kind]}
          sendsCommand
          onPress={() => openSheet(<AnimationSheet kind={kind} />)}
          style={styles.button}
        >
          <TintedCircle tone={ANIMATION_TONES[kind]} size={54}>
            <AnimationIcon kind={kind} size={25} />
          </TintedCircle>
          <AppText variant="smallLabel" numberOfLines={1} hasLimitedScale>
            {SHORT_NAMES[kind]}
          </AppText>
        </Tappable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, alignItems: 'center', gap: SPACE.xs } });
