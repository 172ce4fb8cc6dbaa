import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/dimensions';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { Row } from './Row';

/** A tab's `root` has a large title, a `pushed` screen has Back, and a `pane` has neither. */
export type HeaderLevel = 'root' | 'pushed' | 'pane';

interface ScreenHeaderProps {
  title: string;
  level?: HeaderLevel;
  detail?: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, level = 'pushed', detail, children }: ScreenHeaderProps) {
  return (
    <Row gap={0} style={styles.header}>
      {level === 'pushed' && (
        <IconButton
          icon="chevron-back"
          label="Back"
          tone="accent"
          onPress={() => router.back()}
          ignoresDoubleTap
          style={styles.backButton}
        />
      )}
      <AppText
        role="heading"
        variant={level === 'root' ? 'largeTitle' : 'title'}
        numberOfLines={1}
        hasLimitedScale
        style={layoutStyles.fill}
      >
        {title}
      </AppText>
      {!!detail && (
        <AppText variant="footnote" tone="subdued" hasLimitedScale style={styles.detail}>
          {detail}
        </AppText>
      )}
      {children && (
        <Row gap={0} style={styles.actions}>
          {children}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { height: 48, paddingHorizontal: SPACE.lg },
  backButton: { marginLeft: -SPACE.md },
  detail: { marginLeft: SPACE.sm, flexShrink: 0 },
  actions: { marginRight: -SPACE.md },
});
