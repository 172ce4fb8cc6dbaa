import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/dimensions';
import { AppText } from './AppText';
import { getTintColor } from './colorContrast';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { usePalette } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  title: string;
  message?: string;
  hints?: string[];
  tone?: ColorRole;
  icon?: IconName;
  children?: ReactNode;
}

export function Notice(props: NoticeProps) {
  const { title, message, hints, tone = 'danger', icon = 'alert-circle', children } = props;
  const palette = usePalette();
  const colorStyle = { backgroundColor: getTintColor(tone, palette), borderColor: palette[tone] };
  useAnnouncement([title, message].filter(Boolean).join('. '));
  return (
    <View role="alert" style={[styles.notice, colorStyle]}>
      <Row>
        <Icon name={icon} tone={tone} />
        <AppText variant="label" tone={tone}>
          {title}
        </AppText>
      </Row>
      {!!message && <AppText>{message}</AppText>}
      {hints?.map((hint) => (
        <Row key={hint} style={styles.hint}>
          <AppText aria-hidden isCentered style={styles.bullet}>
            •
          </AppText>
          <AppText>{hint}</AppText>
        </Row>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.lg, borderWidth: 1 },
  hint: { alignItems: 'flex-start' },
  bullet: { width: 20, flexShrink: 0 },
});
