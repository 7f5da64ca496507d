import type { Size } from '~/components/ui/use-layout-size';

const LANDSCAPE_MIN_SIZE = { width: 560, height: 330 };
const LANDSCAPE_REGULAR_HEIGHT = 660;
const PORTRAIT_MIN_HEIGHT = 520;
const PORTRAIT_REGULAR_SIZE = { width: 360, height: 740 };

/** `size` excludes the safe-area insets. */
export function selectLayout({ width, height }: Size): {
  name: 'portrait' | 'landscape' | 'compact';
  isDense: boolean;
} {
  if (width > height && width >= LANDSCAPE_MIN_SIZE.width && height >= LANDSCAPE_MIN_SIZE.height) {
    return { name: 'landscape', isDense: height < LANDSCAPE_REGULAR_HEIGHT };
  }
  if (height < PORTRAIT_MIN_HEIGHT) return { name: 'compact', isDense: true };
  return {
    name: 'portrait',
    isDense: width < PORTRAIT_REGULAR_SIZE.width || height < PORTRAIT_REGULAR_SIZE.height,
  };
}
