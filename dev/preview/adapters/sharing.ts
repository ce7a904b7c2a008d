import { toPng } from 'html-to-image';
import type { Sharing } from '@device/sharing';
import { toProxiedUrl } from './proxy';
import { recordOutput } from './stores';

function downloadFile(url: string, fileName: string): Promise<void> {
  const anchor = document.createElement('a');
  anchor.href = url;
  anchor.download = fileName;
  anchor.click();
  return recordOutput('sharedFile', fileName);
}

export const sharing: Sharing = {
  shareText: text => recordOutput('sharedText', text),
  shareFile: (uri, mimeType) => downloadFile(toProxiedUrl(uri), `runback.${mimeType.split('/')[1]}`),
  shareTextFile: ({ fileName, mimeType, content }) =>
    downloadFile(URL.createObjectURL(new File([content], fileName, { type: mimeType })), fileName),
  async shareViewImage(view) {
    if (!(view instanceof HTMLElement)) {
      throw new Error('view is not a mounted element');
    }
    await downloadFile(await toPng(view, { pixelRatio: 3 }), 'runback.png');
  },
  copyText: text => void recordOutput('copiedText', text),
};
