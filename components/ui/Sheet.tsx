import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Easing, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TARGET_SIZE, SPACE } from '../../constants/dimensions';
import { useRuntime } from '../../lib/runtime/AppProvider';
import { AppText } from './AppText';
import { DISCARD_CONFIRMATION } from './discardConfirmation';
import { layoutStyles } from './layoutStyles';
import { Row } from './Row';
import { SHEET_HANDLE_HEIGHT, SheetBackdrop, SheetBackground, SheetHandle } from './SheetParts';
import { useSheet } from './SheetStack';
import { useAndroidBack } from './useAndroidBack';
import { useKeyboardHeight } from './useKeyboardHeight';
import { useWindowLayout } from './useWindowLayout';

const SHEET_WIDTH = 560;
const LANDSCAPE_SHEET_WIDTH = 700;
const TALL_SHEET_HEIGHT = 620;
const ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic) };
/** Long enough that the second tap of a double tap cannot hit the rising sheet or its backdrop. */
const OPENING_TAP_BLOCK_MS = 300;

interface SheetProps {
  title: string;
  titleIcon?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Below `footer`, or beside it on a phone in landscape. */
  secondaryFooter?: ReactNode;
  /** `tall` has a fixed height, for content that changes. `list` is tall and scrolls by itself. */
  layout?: 'fit' | 'tall' | 'list';
  hasUnsavedChanges?: boolean;
  /** Called when the user closes the sheet without choosing anything in it. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** The frame of an element passed to `openSheet`. */
export function Sheet(props: SheetProps) {
  const {
    title,
    titleIcon,
    footer,
    secondaryFooter,
    layout = 'fit',
    hasUnsavedChanges,
    onDismiss,
    children,
  } = props;
  const { prompts } = useRuntime();
  const { isClosing, close } = useSheet();
  const { width, height, isShort } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const bottomSheet = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const [isOpening, setIsOpening] = useState(true);

  async function dismissSheet() {
    if (isClosing) return;
    if (hasUnsavedChanges && !(await prompts.requestConfirmation(DISCARD_CONFIRMATION))) return;
    onDismiss?.();
    close();
  }

  useAndroidBack(dismissSheet);

  useEffect(() => {
    const timer = setTimeout(() => setIsOpening(false), OPENING_TAP_BLOCK_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (!isClosing) return;
    Keyboard.dismiss();
    bottomSheet.current?.forceClose();
  }, [isClosing]);

  const sheetWidth = isShort ? LANDSCAPE_SHEET_WIDTH : SHEET_WIDTH;
  // The uncovered top of the backdrop is the tap target that closes the sheet.
  const topMargin = insets.top + (isShort || keyboardHeight > 0 ? SPACE.sm : MIN_TARGET_SIZE);
  const maxHeight = height - topMargin - SHEET_HANDLE_HEIGHT - keyboardHeight;
  const sizeStyle = {
    maxHeight,
    height: layout === 'fit' ? undefined : Math.min(maxHeight, TALL_SHEET_HEIGHT),
    // Kept above the keyboard too: Android reports its height without the navigation bar's.
    paddingBottom: Math.max(insets.bottom, SPACE.lg),
  };

  return (
    <>
      <SheetBackdrop animatedIndex={animatedIndex} onPress={dismissSheet} />
      <BottomSheet
        ref={bottomSheet}
        // An accessible sheet would hide its controls from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        enablePanDownToClose={!hasUnsavedChanges}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        keyboardBlurBehavior="restore"
        onClose={dismissSheet}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        containerStyle={{ marginHorizontal: Math.max(0, (width - sheetWidth) / 2) }}
      >
        <BottomSheetView>
          <View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={dismissSheet}
            style={sizeStyle}
          >
            <Row style={styles.title}>
              {titleIcon}
              <AppText role="heading" variant="title" numberOfLines={2} hasLimitedScale isCentered>
                {title}
              </AppText>
            </Row>
            {layout === 'list' ? (
              <View style={layoutStyles.fill}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {footer && (
              <View style={[styles.footer, isShort && styles.footerRow]}>
                <View style={isShort && layoutStyles.fill}>{footer}</View>
                {secondaryFooter && (
                  <View style={isShort && layoutStyles.fill}>{secondaryFooter}</View>
                )}
              </View>
            )}
          </View>
        </BottomSheetView>
      </BottomSheet>
      {(isOpening || isClosing) && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </>
  );
}

const styles = StyleSheet.create({
  title: { justifyContent: 'center', paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  content: { flexGrow: 1, gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
  footerRow: { flexDirection: 'row-reverse', alignItems: 'center', paddingTop: SPACE.sm },
});
