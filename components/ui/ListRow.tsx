import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/dimensions';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Tappable, type ControlProps } from './Tappable';
import { createStyleHook, selectStyles } from './theme';

interface ListRowProps extends Partial<Omit<ControlProps, 'style'>> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** A position in a sequence, shown when there is no `icon`. */
  number?: number;
  /** Shown after the text, inside the row's tap target. */
  accessory?: ReactNode;
  /** Spoken after the subtitle, for what `accessory` or `isSelected` shows. */
  statusLabel?: string;
  /** Controls of their own, beside the row's tap target. They replace the chevron. */
  actions?: ReactNode;
  isSelected?: boolean;
  hidesChevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  number,
  accessory,
  statusLabel,
  actions,
  isSelected = false,
  hidesChevron,
  onPress,
  ...controlProps
}: ListRowProps) {
  const styles = useStyles();
  const contentStyle = selectStyles(styles, 'content', { beforeActions: !!actions });
  const label = [title, subtitle?.replace(/\n/g, ', '), statusLabel].filter(Boolean).join(', ');
  const content = (
    <>
      {icon && <Icon name={icon} size={22} tone="accent" />}
      {!icon && number !== undefined && (
        <AppText variant="footnote" tone="subdued" hasLimitedScale isCentered style={styles.number}>
          {number}
        </AppText>
      )}
      <View style={styles.text}>
        <AppText
          variant={subtitle ? 'headline' : 'label'}
          tone={isSelected ? 'accent' : 'text'}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="footnote" tone="subdued" numberOfLines={5}>
            {subtitle}
          </AppText>
        )}
      </View>
      {accessory}
      {onPress && !actions && !hidesChevron && (
        <Icon name="chevron-forward" size={18} tone="subdued" />
      )}
    </>
  );

  return (
    <Row gap={0} style={selectStyles(styles, 'row', { isSelected })}>
      {onPress ? (
        <Tappable label={label} onPress={onPress} style={contentStyle} {...controlProps}>
          {content}
        </Tappable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {actions && (
        <Row gap={0} style={styles.actions}>
          {actions}
        </Row>
      )}
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: {
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  isSelected: { borderColor: palette.accent },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: 14,
    paddingVertical: SPACE.md,
  },
  beforeActions: { paddingRight: 0 },
  number: { minWidth: 22, flexShrink: 0 },
  text: { flex: 1, gap: 2 },
  actions: { paddingHorizontal: SPACE.xs },
}));
