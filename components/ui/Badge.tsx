import { StyleSheet } from 'react-native';
import type { ColorRole } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/dimensions';
import { AppText } from './AppText';
import { getTintColor } from './colorContrast';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { usePalette } from './theme';

interface BadgeProps {
  text: string;
  tone: ColorRole;
  icon?: IconName;
}

export function Badge({ text, tone, icon }: BadgeProps) {
  const backgroundColor = getTintColor(tone, usePalette());
  return (
    <Row gap={SPACE.xs} style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={icon === 'ellipse' ? 8 : 13} tone={tone} />}
      <AppText variant="smallLabel" tone={tone} numberOfLines={1} hasLimitedScale>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: 26, paddingHorizontal: 10, borderRadius: RADIUS.full },
});
