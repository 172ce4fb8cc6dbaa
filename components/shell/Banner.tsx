import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FLOATING_SHADOW, type ColorRole } from '../../constants/colors';
import { SPACE } from '../../constants/dimensions';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Surface } from '../ui/Surface';
import { usePalette } from '../ui/theme';
import { useWindowLayout } from '../ui/useWindowLayout';

interface BannerProps {
  icon: IconName;
  tone: ColorRole;
  title: string;
  detail: string;
  actions: ReactNode;
  /** A further row below the title and actions. */
  children?: ReactNode;
}

export function Banner({ icon, tone, title, detail, actions, children }: BannerProps) {
  const borderColor = usePalette()[tone];
  const { isNarrow } = useWindowLayout();
  return (
    <Surface style={[styles.banner, { borderColor }]}>
      <Row wraps style={styles.row}>
        <Row style={styles.message}>
          {!isNarrow && <Icon name={icon} size={22} tone={tone} />}
          <View style={styles.text}>
            <AppText variant="headline" numberOfLines={2} hasLimitedScale>
              {title}
            </AppText>
            <AppText variant="footnote" tone="subdued" hasLimitedScale>
              {detail}
            </AppText>
          </View>
        </Row>
        <Row gap={0}>{actions}</Row>
      </Row>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACE.sm, padding: 10, boxShadow: FLOATING_SHADOW },
  row: { justifyContent: 'flex-end' },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  text: { flex: 1, gap: 2 },
});
