import { toByteArray } from 'base64-js';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '~/types/export';

export const viewCapture: ViewCapture = {
  async capturePng(view, { width, height }) {
    // The library reads the size as points on iOS and as pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const base64 = await captureRef(view as View, {
      format: 'png',
      result: 'base64',
      width: width / pixelsPerUnit,
      height: height / pixelsPerUnit,
      // The default iOS mode draws only views that are on screen.
      useRenderInContext: true,
    });
    return toByteArray(base64);
  },
};
