import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';
import { SPACE } from '../../constants/dimensions';
import { parseName } from '../../lib/domain/text';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { useCards } from '../../lib/runtime/hooks';
import { MAX_TITLE_LENGTH } from '../../lib/shortcuts/cards';
import { Button } from '../ui/Button';
import { DeleteButton } from '../ui/DeleteButton';
import { DISCARD_CONFIRMATION } from '../ui/discardConfirmation';
import { FieldError } from '../ui/FieldError';
import { layoutStyles } from '../ui/layoutStyles';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { TextField } from '../ui/TextField';
import { selectStyles } from '../ui/theme';
import { useWindowLayout } from '../ui/useWindowLayout';
import { ActionList } from './ActionList';
import { CardFace } from './CardFace';
import { ColorPicker } from './ColorPicker';
import { IconPicker } from './IconPicker';
import { ReadyMadePicker } from './ReadyMadePicker';
import { useCardDraft } from './useCardDraft';

export function EditorScreen({ cardId }: { cardId: string | undefined }) {
  const { cards, prompts } = useRuntime();
  const { isCompact, isShort } = useWindowLayout();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const savedCard = useCards().find(({ id }) => id === cardId);
  const { draft, isEdited, updateDraft, discardDraft } = useCardDraft(savedCard);
  const [showsErrors, setShowsErrors] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const title = parseName(draft.title, MAX_TITLE_LENGTH);
  const hasActions = draft.actions.length > 0;
  const titleError = !title.ok && (showsErrors || draft.title.trim() !== '') ? title.message : null;

  function finishEditing() {
    discardDraft();
    setIsFinished(true);
  }

  usePreventRemove(isEdited && !isFinished, async () => {
    if (await prompts.requestConfirmation(DISCARD_CONFIRMATION)) finishEditing();
  });

  // Going back waits for the render that lifts `usePreventRemove`.
  useEffect(() => {
    if (isFinished) router.back();
  }, [isFinished]);

  function saveCard() {
    if (!title.ok || !hasActions) {
      setShowsErrors(true);
      scrollRef.current?.scrollTo({ y: 0 });
      return;
    }
    const content = { ...draft, title: title.value };
    const isSaved = savedCard
      ? cards.updateCard({ ...content, id: savedCard.id })
      : cards.addCards([content]);
    if (isSaved) finishEditing();
  }

  async function deleteCard() {
    if (savedCard && (await cards.deleteCard(savedCard))) finishEditing();
  }

  return (
    <View style={[layoutStyles.fill, layoutStyles.readableColumn]}>
      <ScreenHeader title={cardId ? 'Edit shortcut' : 'New shortcut'}>
        <Button
          title="Save"
          isSmall
          hasLimitedScale
          disabled={isFinished}
          onPress={saveCard}
          style={styles.saveButton}
        />
      </ScreenHeader>
      <ScrollBody scrollRef={scrollRef} contentStyle={styles.content}>
        <View style={selectStyles(styles, 'identity', { isCompact, isShort })}>
          <View accessible role="img" aria-label="Preview" style={styles.preview}>
            <CardFace card={{ ...draft, title: draft.title.trim() || 'Untitled' }} />
          </View>
          <TextField
            label="Title"
            placeholder={`Up to ${MAX_TITLE_LENGTH} characters`}
            isOnPage
            value={draft.title}
            onChangeText={(text) => updateDraft({ title: text })}
            error={titleError}
            style={isShort && layoutStyles.fill}
          />
        </View>
        <Section title="Actions">
          <FieldError message={showsErrors && !hasActions ? 'Add at least one action.' : null} />
          <ActionList
            actions={draft.actions}
            onChange={(actions) => updateDraft({ actions })}
            scrollRef={scrollRef}
          />
        </Section>
        {!hasActions && (
          <Section title="Or start from a ready-made one">
            <ReadyMadePicker
              onSelect={(card) => updateDraft({ ...card, title: draft.title.trim() || card.title })}
            />
          </Section>
        )}
        <Section title="Colour">
          <ColorPicker color={draft.colour} onChange={(colour) => updateDraft({ colour })} />
        </Section>
        <Section title="Icon">
          <IconPicker icon={draft.icon} onChange={(icon) => updateDraft({ icon })} />
        </Section>
        {savedCard && <DeleteButton title="Delete shortcut" onPress={deleteCard} />}
      </ScrollBody>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20 },
  saveButton: { marginRight: SPACE.md, paddingHorizontal: SPACE.lg },
  identity: { gap: SPACE.lg },
  // On a small screen the title comes first, where the keyboard does not cover it.
  isCompact: { flexDirection: 'column-reverse' },
  isShort: { flexDirection: 'row' },
  preview: { width: 180, alignSelf: 'center' },
});
