import { File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import type { ExportFile, FileSharing } from '~/types/export';

const SHARING_OPTIONS: Record<ExportFile['format'], SharingOptions> = {
  // iOS has no type identifier for FIT, and few Android apps declare its MIME type.
  fit: { mimeType: 'application/octet-stream', dialogTitle: 'Export FIT' },
  png: { mimeType: 'image/png', UTI: 'public.png', dialogTitle: 'Share picture' },
};

export const fileSharing: FileSharing = {
  async shareFile({ name, format, bytes }) {
    // The file stays in the cache directory, because the receiving app may read it later.
    const file = new File(Paths.cache, name);
    file.write(bytes);
    await shareAsync(file.uri, SHARING_OPTIONS[format]);
  },
};
