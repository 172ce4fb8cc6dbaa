import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/dimensions';
import { AnimationButtons } from '../animations/AnimationButtons';
import { useOpenTab } from '../shell/useOpenTab';
import { CardGrid } from '../shortcuts/CardGrid';
import { Button } from '../ui/Button';
import { EmptyMessage } from '../ui/EmptyMessage';
import { Section } from '../ui/Section';
import { Surface } from '../ui/Surface';
import { useWindowLayout } from '../ui/useWindowLayout';

const WIDTH_FRACTION = 0.36;
const MIN_WIDTH = 340;

/** The tablet's second column: animations and shortcuts. */
export function GameSidebar() {
  const openTab = useOpenTab();
  const width = Math.max(MIN_WIDTH, useWindowLayout().width * WIDTH_FRACTION);
  return (
    <View style={[styles.sidebar, { width }]}>
      <View style={styles.header}>
        <Section title="Animations">
          <Surface style={styles.animations}>
            <AnimationButtons />
          </Surface>
        </Section>
        <Section title="Shortcuts" />
      </View>
      <CardGrid
        columnCount={2}
        emptyMessage={
          <EmptyMessage
            icon="flash"
            title="No shortcuts yet"
            hint="One tap can run a whole routine."
          >
            <Button
              title="Set them up"
              variant="outlined"
              isSmall
              onPress={() => openTab('shortcuts')}
            />
          </EmptyMessage>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the two columns share one gutter.
  sidebar: { marginLeft: -SPACE.lg },
  header: { gap: SPACE.xl, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  animations: { paddingHorizontal: SPACE.xs },
});
