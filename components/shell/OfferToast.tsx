import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/dimensions';
import { useRuntime } from '../../lib/runtime/AppProvider';
import type { Offer } from '../../lib/stores/feedbackStore';
import { AnimationSheet } from '../animations/AnimationSheet';
import { Button } from '../ui/Button';
import { useOpenSheet } from '../ui/SheetStack';
import { useAnnouncement } from '../ui/useAnnouncement';

const OFFER_BUTTONS = {
  undo: { title: 'Undo clock', label: 'Undo', icon: 'arrow-undo' },
  scorer: { title: 'Who scored?', icon: 'football' },
} as const;

export function OfferToast({ offer }: { offer: Offer }) {
  const { notifier } = useRuntime();
  const openSheet = useOpenSheet();
  useAnnouncement(offer.kind === 'undo' ? `${offer.message}. Undo is available.` : null);

  function acceptOffer() {
    notifier.withdrawOffer(offer.kind);
    if (offer.kind === 'undo') offer.undo();
    else openSheet(<AnimationSheet kind="goal" initialSide={offer.side} />);
  }

  return (
    <Button
      {...OFFER_BUTTONS[offer.kind]}
      isSmall
      hasLimitedScale
      sendsCommand
      ignoresDoubleTap
      onPress={acceptOffer}
      style={styles.toast}
    />
  );
}

const styles = StyleSheet.create({ toast: { flexShrink: 1, borderRadius: RADIUS.full } });
