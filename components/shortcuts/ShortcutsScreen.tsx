import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { CARD_LIMIT_MESSAGE } from '../../lib/runtime/cardActions';
import { useCards } from '../../lib/runtime/hooks';
import { MAX_CARD_COUNT } from '../../lib/shortcuts/cards';
import { READY_MADE_CARDS } from '../../lib/shortcuts/readyMadeCards';
import { Button } from '../ui/Button';
import { CREATE_BUTTON_CLEARANCE, CreateButton } from '../ui/CreateButton';
import { EmptyMessage } from '../ui/EmptyMessage';
import { IconButton } from '../ui/IconButton';
import { layoutStyles } from '../ui/layoutStyles';
import { ScreenHeader } from '../ui/ScreenHeader';
import { useOpenSheet } from '../ui/SheetStack';
import { useWindowLayout } from '../ui/useWindowLayout';
import { CardGrid } from './CardGrid';
import { SortableCardGrid } from './SortableCardGrid';
import { TransferSheet } from './TransferSheet';

const MIN_COLUMN_WIDTH = 210;

function openEditor(cardId?: string) {
  router.navigate({ pathname: '/shortcuts/editor', params: cardId ? { cardId } : {} });
}

export function ShortcutsScreen() {
  const { cards, notifier } = useRuntime();
  const openSheet = useOpenSheet();
  const cardCount = useCards().length;
  const columnCount = Math.max(2, Math.floor(useWindowLayout().width / MIN_COLUMN_WIDTH));
  const [isEditing, setIsEditing] = useState(false);
  // Mounting 60 draggable cards is slow, so it follows the tap's own render.
  const showsSortableGrid = useDeferredValue(isEditing);
  if (isEditing && cardCount === 0) setIsEditing(false);

  function createCard() {
    if (cardCount < MAX_CARD_COUNT) openEditor();
    else notifier.showError(CARD_LIMIT_MESSAGE);
  }

  return (
    <View style={layoutStyles.fill}>
      <ScreenHeader title="Shortcuts" level="root">
        <IconButton
          icon="share-outline"
          label="Export and import"
          tone="accent"
          onPress={() => openSheet(<TransferSheet />)}
        />
        {cardCount > 0 && (
          <Button
            title={isEditing ? 'Done' : 'Edit'}
            variant="plain"
            isSmall
            hasLimitedScale
            ignoresDoubleTap
            onPress={() => setIsEditing(!isEditing)}
          />
        )}
      </ScreenHeader>
      {/* Until the grids have swapped, a tap meant to edit a card would run it. */}
      <View style={[layoutStyles.fill, isEditing !== showsSortableGrid && styles.inert]}>
        {showsSortableGrid ? (
          <SortableCardGrid columnCount={columnCount} onEdit={openEditor} />
        ) : (
          <CardGrid
            columnCount={columnCount}
            bottomPadding={CREATE_BUTTON_CLEARANCE}
            emptyMessage={
              <EmptyMessage
                icon="flash"
                title="Create your first shortcut"
                hint="One tap runs a whole routine. Tap + to build your own, or start with goals, kick-off and half-time."
              >
                <Button
                  title="Add ready-made shortcuts"
                  isSmall
                  ignoresDoubleTap
                  onPress={() => cards.addCards(READY_MADE_CARDS)}
                />
              </EmptyMessage>
            }
          />
        )}
      </View>
      <CreateButton label="New shortcut" onPress={createCard} />
    </View>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
