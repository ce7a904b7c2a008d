export type HighlightSource = object;
