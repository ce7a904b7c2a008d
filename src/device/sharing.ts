import type { HostInstance } from 'react-native';

export interface TextFile {
  fileName: string;
  mimeType: string;
  content: string;
}

/** The share methods open the system share sheet, and also resolve when the user dismisses it. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /** `uri` is a local file, or an http(s) URL, which is downloaded first. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  shareTextFile(file: TextFile): Promise<void>;
  /** Shares a PNG of `view`, which must be mounted with `collapsable={false}`. */
  shareViewImage(view: HostInstance): Promise<void>;
  copyText(text: string): void;
}
