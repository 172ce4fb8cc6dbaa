import { useWindowDimensions } from 'react-native';

const TABLET_MIN_WIDTH = 740;
const SHORT_MAX_HEIGHT = 500;
const COMPACT_MAX_HEIGHT = 740;
const NARROW_MAX_WIDTH = 360;

/** Classifies the window, not the device, so that split screen gets the layout that fits it. */
export function useWindowLayout() {
  const { width, height } = useWindowDimensions();
  const isShort = height < SHORT_MAX_HEIGHT && width > height;
  return {
    width,
    height,
    /** A phone in landscape. */
    isShort,
    isTablet: width >= TABLET_MIN_WIDTH && !isShort,
    isCompact: height < COMPACT_MAX_HEIGHT,
    isNarrow: width < NARROW_MAX_WIDTH,
  };
}
