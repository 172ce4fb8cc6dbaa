import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/dimensions';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { useStoreValue } from '../../lib/runtime/hooks';
import { AnimationSheet } from '../animations/AnimationSheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { useOpenSheet } from '../ui/SheetStack';
import { useAnnouncement } from '../ui/useAnnouncement';

const BUTTON_PROPS = {
  isSmall: true,
  hasLimitedScale: true,
  sendsCommand: true,
  ignoresDoubleTap: true,
};

/** Each offer has its own end of the row, so that Undo never moves under a thumb aimed at the other. */
export function OfferToasts() {
  const { notifier } = useRuntime();
  const openSheet = useOpenSheet();
  const scorerOffer = useStoreValue('feedback', ({ offers }) =>
    offers.find((offer) => offer.kind === 'scorer'),
  );
  const undoOffer = useStoreValue('feedback', ({ offers }) =>
    offers.find((offer) => offer.kind === 'undo'),
  );
  useAnnouncement(undoOffer && `${undoOffer.message}. Undo is available.`);

  function askForScorer() {
    notifier.withdrawOffer('scorer');
    openSheet(<AnimationSheet kind="goal" initialSide={scorerOffer?.side} />);
  }

  return (
    <Row gap={SPACE.xs} style={styles.row}>
      <View style={layoutStyles.shrink}>
        {scorerOffer ? (
          <Button
            title="Who scored?"
            onPress={askForScorer}
            style={styles.button}
            {...BUTTON_PROPS}
          />
        ) : (
          <AppText variant="smallLabel" numberOfLines={2} hasLimitedScale>
            {undoOffer?.message}
          </AppText>
        )}
      </View>
      {undoOffer && (
        <Button
          title="Undo"
          variant="inverse"
          onPress={undoOffer.undo}
          style={styles.button}
          {...BUTTON_PROPS}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, justifyContent: 'space-between' },
  button: { paddingVertical: 0, borderRadius: RADIUS.full },
});
