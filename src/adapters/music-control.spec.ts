import { musicControl } from './music-control';

jest.mock('expo', () => ({
  requireNativeModule: () => ({ getPlayback: async () => ({ title: '', isPlaying: false }) }),
}));

it('reports an empty native title as no track', async () => {
  expect(await musicControl.getPlayback()).toEqual({ title: null, isPlaying: false });
});
