import { toBlob } from 'html-to-image';
import type { Services } from '~/types/services';

/** Stand-ins for the share sheet and the native view capture, which a browser lacks. */
export const browserServices: Pick<Services, 'fileSharing' | 'viewCapture'> = {
  fileSharing: {
    shareFile({ name, bytes }) {
      const anchor = document.createElement('a');
      anchor.href = URL.createObjectURL(new Blob([bytes.slice()]));
      anchor.download = name;
      anchor.click();
      URL.revokeObjectURL(anchor.href);
      return Promise.resolve();
    },
  },

  // The web version of view-shot misplaces text under Tailwind's reset and ignores tabular digits.
  viewCapture: {
    async capturePng(view, { width, height }) {
      const blob = await toBlob(view as HTMLElement, {
        canvasWidth: width,
        canvasHeight: height,
        pixelRatio: 1,
      });
      if (!blob) throw new Error(`The browser could not encode a ${width}×${height} canvas`);
      return new Uint8Array(await blob.arrayBuffer());
    },
  },
};
