import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/dimensions';
import type { Command } from '../../lib/protocol/commands';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { Surface } from '../ui/Surface';
import { useWindowLayout } from '../ui/useWindowLayout';

interface PlayerCardProps {
  title: string;
  subtitle: string;
  isPlaying: boolean;
  /** Null while there is nothing to play. */
  commands: Record<'play' | 'pause' | 'previous' | 'next', Command> | null;
  leadingControl?: ReactNode;
  trailingControl: ReactNode;
  /** A further row below the transport, such as the volume. */
  children?: ReactNode;
}

/** The now-playing card that Media and Music share. */
export function PlayerCard(props: PlayerCardProps) {
  const { title, subtitle, isPlaying, commands, leadingControl, trailingControl, children } = props;
  const { submitCommand } = useRuntime();
  const { isCompact, isShort, isTablet } = useWindowLayout();
  const isCondensed = isCompact && !isShort;

  const getButtonProps = (name: keyof NonNullable<typeof commands>) => ({
    disabled: !commands,
    sendsCommand: true,
    onPress: () => commands && submitCommand(commands[name]),
  });

  return (
    <Surface style={[styles.card, isCondensed && styles.condensed, isTablet && styles.wide]}>
      <View style={isTablet && styles.column}>
        <AppText variant="headline" numberOfLines={1} hasLimitedScale>
          {title}
        </AppText>
        {!isCondensed && (
          <AppText variant="footnote" tone="subdued" numberOfLines={1} hasLimitedScale>
            {subtitle}
          </AppText>
        )}
      </View>
      <Row gap={0} style={[styles.transport, isTablet && styles.wideTransport]}>
        {leadingControl}
        <IconButton icon="play-skip-back" label="Previous" {...getButtonProps('previous')} />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          variant="filled"
          size={isCondensed ? 48 : 64}
          ignoresDoubleTap
          {...getButtonProps(isPlaying ? 'pause' : 'play')}
        />
        <IconButton icon="play-skip-forward" label="Next" {...getButtonProps('next')} />
        {trailingControl}
      </Row>
      {children && <View style={isTablet && styles.column}>{children}</View>}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingVertical: SPACE.md, borderRadius: RADIUS.xl },
  condensed: { gap: 0, paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md },
  wide: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  column: { flex: 1 },
  transport: { justifyContent: 'space-between' },
  wideTransport: { gap: SPACE.sm },
});
