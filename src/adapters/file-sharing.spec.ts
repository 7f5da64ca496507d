import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileSharing } from './file-sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => ({ uri: `${directory}/${name}`, write: jest.fn() })),
}));

it('shares the bytes as a cache file with the given name', async () => {
  const bytes = Uint8Array.from([1, 2]);

  await fileSharing.shareFile({ name: 'workout.fit', format: 'fit', bytes });

  expect(File.mock.results[0].value.write).toHaveBeenCalledWith(bytes);
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/workout.fit',
    expect.objectContaining({ mimeType: 'application/octet-stream' }),
  );
});
