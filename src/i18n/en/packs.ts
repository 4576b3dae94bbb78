export const packs = {
  title: 'Model packs',
  about:
    'Each pack is installed once and then works offline. Songs that you made with a pack still play after you remove it.',
  quality: {
    name: 'Quality pack',
    about: 'Full-size, lossless instruments for the Quality level.',
  },
  covers: {
    name: 'Covers pack',
    about:
      'Reads the melody of a song that you import or capture, to sing it again in another style.',
  },
  status: {
    absent: '{{size}} · Not installed',
    failed: '{{size}} · Not installed',
    downloading: '{{percent}}% of {{size}}',
    installing: '{{size}} · Installing',
    installed: '{{size}} · Installed',
  },
  download: 'Download',
  progress: 'Downloading the {{name}}',
  installing: 'Checking and unpacking',
  cancel: 'Cancel download',
  fromFile: 'Install from a file',
  noLocation: 'This pack comes as a file called {{file}}.',
  remove: 'Remove',
  removal: {
    title: 'Remove the {{name}}?',
    message:
      'This frees {{size}}. Your songs stay, and you can install the pack again.',
    confirm: 'Remove pack',
    keep: 'Keep it',
  },
  offline: 'Connect to download once; creation from text still works offline.',
  noSpace:
    'Installing this pack needs {{needed}} of free space, and {{free}} is left. Free some space and try again.',
  dropped:
    'The connection failed. Try again, and the download goes on from where it stopped.',
  cutOff:
    'The download was interrupted. Try again, and it goes on from where it stopped.',
  refused: 'The download was refused (error {{status}}). Try again later.',
  wrongReply:
    'Something other than the pack arrived. If this network has a sign-in page, sign in and try again.',
  corruptDownload:
    'The pack arrived damaged, so it was not installed. Try again.',
  file: {
    notPack: '{{file}} is not a Linnet pack.',
    otherPack: '{{file}} is another pack, not the {{name}}.',
    damaged:
      '{{file}} is damaged or incomplete, so it was not installed. Copy it again.',
  },
  missing:
    'This needs the {{name}}. Install it in Settings, under Model packs.',
  damaged:
    'The {{name}} is damaged. In Settings, under Model packs, remove it and install it again.',
  cli: {
    advice: {
      missing:
        'This needs the {{name}}. Install it with "linnet pack install {{id}} [FILE]", or from the repository with "npm run packs -- {{id}}".',
      damaged:
        'The {{name}} is damaged. Run "linnet pack remove {{id}}", and install it again.',
    },
    noLocation:
      'No pack location is set. Name the pack’s file, set LINNET_PACK_LOCATION, or run "npm run packs -- {{id}}" in the repository.',
    installed: 'Installed the {{name}} ({{size}}).',
    removed: 'The {{name}} is removed.',
  },
} as const;
