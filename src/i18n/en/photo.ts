export const photo = {
  missing: 'The photo can’t be opened: {{name}}',
  notAPicture: 'That file isn’t a picture. Choose a JPEG, HEIC, PNG or WebP.',
  damaged: 'That picture is damaged or cut short. Choose another.',
  tooManyBytes:
    'That file is {{size}} MB, and a photo can be at most {{limit}} MB.',
  tooManyPixels:
    'That picture has {{size}} megapixels, and a photo can have at most {{limit}}.',
  tooSmall:
    'That picture is too small. Each side needs at least {{limit}} pixels.',
  noModel:
    'The photo model isn’t installed, so no subject is proposed. `npm run setup` fetches it.',
  unread: {
    scene: 'The photo’s subject couldn’t be read.',
    writing: 'The photo’s writing couldn’t be read.',
  },
} as const;
