/** Builds both phones' app icons from the drawing of the linnet.  usage: npx tsx models/icons.ts */
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { DRAWINGS } from '../src/motion/drawings';

const ROOT = path.join(__dirname, '..');
const IOS_ICON = 'ios/Linnet/Images.xcassets/AppIcon.appiconset/linnet.png';
const ANDROID_ICON = 'android/app/src/main/res/drawable/linnet.xml';
const IOS_SIDE_PX = 1024;

/** In the drawing's units. Android shows only the middle two thirds of an icon, often as a circle. */
const SIDE = { ios: 150, android: 230 };
const CENTRE = { x: 156, y: 52 };
const PEN = 3.5;

function shift(side: number): [x: number, y: number] {
  return [side / 2 - CENTRE.x, side / 2 - CENTRE.y];
}

function androidIcon(): string {
  const [x, y] = shift(SIDE.android);
  return `<!-- Built by models/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="${SIDE.android}"
    android:viewportHeight="${SIDE.android}">
    <group android:translateX="${x}" android:translateY="${y}">
        <path
            android:pathData="${DRAWINGS.linnet}"
            android:strokeColor="#000000"
            android:strokeLineJoin="round"
            android:strokeWidth="${PEN}" />
    </group>
</vector>
`;
}

function iosIcon(): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${IOS_SIDE_PX}" height="${IOS_SIDE_PX}" viewBox="0 0 ${SIDE.ios} ${SIDE.ios}">
    <path d="${DRAWINGS.linnet}" transform="translate(${shift(SIDE.ios)})"
      fill="none" stroke="black" stroke-linejoin="round" stroke-width="${PEN}" />
  </svg>`;
}

fs.writeFileSync(path.join(ROOT, ANDROID_ICON), androidIcon());
// The App Store refuses an icon with an alpha channel.
sharp(Buffer.from(iosIcon()))
  .flatten({ background: 'white' })
  .toFile(path.join(ROOT, IOS_ICON));
