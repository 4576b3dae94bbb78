export const generation = {
  noSpace:
    'This song needs {{needed}} of free space, and {{free}} is left. Free some space and try again.',
  newerLibrary:
    'This library was saved by a newer Linnet. Update the app to open it.',
  notSongJson: '{{file}} is damaged, or was not made by Linnet ({{cause}}).',
  songGone: 'This song is no longer in your library.',
} as const;
