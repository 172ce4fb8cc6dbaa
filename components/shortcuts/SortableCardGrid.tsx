import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { SPACE } from '../../constants/dimensions';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { useCards } from '../../lib/runtime/hooks';
import type { ShortcutCard } from '../../lib/shortcuts/cards';
import { AppText } from '../ui/AppText';
import { CREATE_BUTTON_CLEARANCE } from '../ui/CreateButton';
import { IconButton } from '../ui/IconButton';
import { getMoveActionProps } from '../ui/moveActions';
import { ScrollBody } from '../ui/ScrollBody';
import { Tappable } from '../ui/Tappable';
import { CardFace } from './CardFace';
import { CARD_GAP } from './CardGrid';

const DRAG_DELAY_MS = 200;

interface SortableCardGridProps {
  columnCount: number;
  onEdit: (cardId: string) => void;
}

export function SortableCardGrid({ columnCount, onEdit }: SortableCardGridProps) {
  const runtime = useRuntime();
  const cards = useCards();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  const renderCard = ({ item: card, index }: { item: ShortcutCard; index: number }) => (
    <View>
      <Tappable
        label={`Edit ${card.title}`}
        onPress={() => onEdit(card.id)}
        // The long press that starts a drag also stops its release from counting as a tap.
        onLongPress={runtime.haptics.playPulse}
        delayLongPress={DRAG_DELAY_MS}
        {...getMoveActionProps(cards, index, runtime.cards.setCards)}
      >
        <CardFace card={card} />
      </Tappable>
      <IconButton
        icon="trash-outline"
        label={`Delete ${card.title}`}
        variant="outlined"
        tone="danger"
        ignoresDoubleTap
        onPress={() => runtime.cards.deleteCard(card)}
        style={styles.deleteButton}
      />
    </View>
  );

  return (
    <ScrollBody scrollRef={scrollRef} bottomPadding={CREATE_BUTTON_CLEARANCE}>
      <Sortable.Grid
        data={cards}
        columns={columnCount}
        rowGap={CARD_GAP}
        columnGap={CARD_GAP}
        renderItem={renderCard}
        dragActivationDelay={DRAG_DELAY_MS}
        activeItemScale={1.05}
        inactiveItemOpacity={1}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollRef}
        onOrderChange={runtime.haptics.playPulse}
        onDragEnd={({ data }) => runtime.cards.setCards(data)}
      />
      <AppText variant="footnote" tone="subdued" isCentered>
        Tap a shortcut to edit it. Hold and drag to move it.
      </AppText>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  deleteButton: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
});
