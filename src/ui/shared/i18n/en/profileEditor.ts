export const profileEditor = {
  setupTitle: "Who's playing?",
  setupMessage: 'This is how teammates will see you.',
  finishSetup: "Let's play",
  editTitle: 'Edit profile',
  saved: 'Profile saved.',
  displayName: {
    label: 'Display name',
    placeholder: 'Name or nickname',
    preview: 'Your name',
    missing: 'Enter your name.',
  },
  handle: {
    label: 'Handle',
    placeholder: 'handle',
    hint: 'Friends find you by your handle.',
    invalidLength: 'Use {{minLength}} to {{maxLength}} characters.',
    invalidCharacters: 'Use only letters a–z, numbers, dots and underscores.',
  },
  sports: 'Favourite sports',
  bannerColor: {
    label: 'Banner colour',
    proHint: 'Choosing a colour comes with Runback Pro.',
    names: {
      default: 'Green',
      indigo: 'Indigo',
      blue: 'Blue',
      teal: 'Teal',
      orange: 'Orange',
      rose: 'Rose',
      purple: 'Purple',
    },
  },
} as const;
