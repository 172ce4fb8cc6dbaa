import { createContext, use } from 'react';
import { useKeyboardHeight } from './useKeyboardHeight';

/** The height of the banners that overlay the bottom of the Remote's screens. */
export const OverlayHeightContext = createContext(0);

/** Returns the extra scroll distance that lets content clear the banners and the keyboard. */
export function useBottomClearance(): number {
  return Math.max(use(OverlayHeightContext), useKeyboardHeight());
}
