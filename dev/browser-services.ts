import type { FileSharing } from '~/types/export';

/** Stands in for the share sheet in a browser. */
export const browserDownload: FileSharing = {
  shareFile({ name, bytes }) {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(new Blob([bytes.slice()]));
    anchor.download = name;
    anchor.click();
    URL.revokeObjectURL(anchor.href);
    return Promise.resolve();
  },
};
