import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { viewCapture } from './view-capture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'iVBORw==') }));

it.each([1, 2, 3])('requests 1080×1350 pixels at pixel ratio %i', async (pixelRatio) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);

  await viewCapture.capturePng({}, { width: 1080, height: 1350 });

  // The native iOS code multiplies the size by the screen scale.
  const nativeScale = Platform.OS === 'ios' ? pixelRatio : 1;
  const { width, height } = captureRef.mock.lastCall[1];
  expect([width * nativeScale, height * nativeScale]).toEqual([1080, 1350]);
});
