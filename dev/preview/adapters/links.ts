import type { Links } from '@device/links';
import { createLinkEmitter } from '@device/native/linkEmitter';
import { recordOutput } from './stores';

const { emitLink, subscribeToLinks } = createLinkEmitter();

const launchLink = new URLSearchParams(location.search).get('link');
if (launchLink) {
  emitLink(launchLink);
}

export const openLink = emitLink;

export const links: Links = {
  subscribeToLinks,
  openUrl: url => recordOutput('openedUrl', url),
  openDirections: destination => recordOutput('openedUrl', `geo:0,0?q=${encodeURIComponent(destination)}`),
};
