import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../../constants/colors';
import { SPACE } from '../../constants/dimensions';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TintedCircle } from './TintedCircle';

interface EmptyMessageProps {
  icon: IconName;
  title: string;
  hint: string;
  tone?: ColorRole;
  /** The next step, where one exists. */
  children?: ReactNode;
}

export function EmptyMessage({ icon, title, hint, tone = 'accent', children }: EmptyMessageProps) {
  return (
    <View style={styles.container}>
      <TintedCircle tone={tone} size={60}>
        <Icon name={icon} size={28} tone={tone} />
      </TintedCircle>
      <AppText variant="headline" isCentered style={styles.text}>
        {title}
      </AppText>
      <AppText tone="subdued" isCentered style={styles.text}>
        {hint}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
  },
  text: { width: '100%', maxWidth: 340, flexShrink: 0 },
  actions: { maxWidth: '100%', marginTop: SPACE.sm, gap: SPACE.sm },
});
