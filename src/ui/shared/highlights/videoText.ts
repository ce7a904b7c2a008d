/** Larger text would cover the video or the thumbnail behind it. */
export const MAX_OVERLAY_FONT_SCALE = 1.4;
