import type { ShareService } from '../../../src/utils/platform/services';

/** A download stands in for the share sheet. */
export const browserShare: ShareService = {
  async shareFile({ fileName, mimeType, content, encoding }) {
    const body =
      encoding === 'base64'
        ? Uint8Array.from(atob(content), character => character.charCodeAt(0))
        : content;
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([body], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
