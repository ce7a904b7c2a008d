export const highlights = {
  button: 'Highlight',
  reel: { title: 'Highlight reel' },
};
