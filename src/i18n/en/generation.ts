export const generation = {
  noSpace:
    'This song needs {{needed}} of free space, and {{free}} is left. Free some space and try again.',
  diskFull: 'The device ran out of space. Free some and try again.',
  storageFailed:
    'The device’s storage couldn’t be used, and may be full. Free some space and try again.',
  checkpointDamaged:
    'The saved progress of this song is damaged. Try again to make it from the start.',
  libraryDamaged:
    'The list of your songs is damaged and can’t be read. Their audio files have not been touched. Restore Linnet from a backup, or reinstall it to erase them and start again.',
  libraryMissing:
    'The list of your songs is missing. Their audio files have not been touched. Restore Linnet from a backup, or reinstall it to erase them and start again.',
  newerLibrary:
    'This library was saved by a newer Linnet. Update the app to open it.',
  notSongJson: '{{file}} is damaged, or was not made by Linnet ({{cause}}).',
  songGone: 'This song is no longer in your library.',
} as const;
