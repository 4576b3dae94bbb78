/** Builds both phones' icons and launch pictures from the app's own drawings.  usage: npx tsx models/icons.ts */
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { DRAWINGS } from '../src/motion/drawings';
import type { Way } from '../src/surfaces/link';
import { ICON_PATHS } from '../src/ui/iconPaths';

const IOS = path.join(__dirname, '../ios/Linnet/Images.xcassets');
const ANDROID = path.join(__dirname, '../android/app/src/main/res/drawable');
const IOS_ICON_PX = 1024;
const LAUNCH_POINTS = 160;

/** A square of a drawing, in the drawing's units. */
type Crop = { line: string; x: number; y: number; side: number; pen: number };

const LINNET = { line: DRAWINGS.linnet, x: 156, y: 52, pen: 3.5 };

const SHORTCUTS: Record<Way, string> = {
  hum: ICON_PATHS.microphone,
  photo: ICON_PATHS.camera,
  type: ICON_PATHS.pencil,
  capture: ICON_PATHS.wave,
};

function shift({ x, y, side }: Crop): [x: number, y: number] {
  return [side / 2 - x, side / 2 - y];
}

function writeVector(name: string, dp: number, crop: Crop, disc = false): void {
  const [x, y] = shift(crop);
  const r = crop.side / 2;
  const ground = `
    <path android:fillColor="#FFFFFF" android:pathData="M0 ${r}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z" />`;
  fs.writeFileSync(
    path.join(ANDROID, `${name}.xml`),
    `<!-- Built by models/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${crop.side}"
    android:viewportHeight="${crop.side}">${disc ? ground : ''}
    <group android:translateX="${x}" android:translateY="${y}">
        <path
            android:pathData="${crop.line}"
            android:strokeColor="#000000"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="${crop.pen}" />
    </group>
</vector>
`,
  );
}

function picture(
  px: number,
  crop: Crop,
  ink: string,
): ReturnType<typeof sharp> {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${px}" height="${px}" viewBox="0 0 ${crop.side} ${crop.side}">
      <path d="${crop.line}" transform="translate(${shift(crop)})"
        fill="none" stroke="${ink}" stroke-linejoin="round" stroke-width="${crop.pen}" />
    </svg>`),
  );
}

// Android shows only the middle two thirds of an app's icon, often as a circle.
writeVector('linnet', 108, { ...LINNET, side: 230 });
writeVector('mark', 24, { ...LINNET, side: 124, pen: 8 });
for (const [way, line] of Object.entries(SHORTCUTS)) {
  const crop = { line, x: 12, y: 12, side: 44, pen: 1.5 };
  writeVector(`shortcut_${way}`, 48, crop, true);
}

// The App Store refuses an icon with an alpha channel.
picture(IOS_ICON_PX, { ...LINNET, side: 150 }, 'black')
  .flatten({ background: 'white' })
  .toFile(path.join(IOS, 'AppIcon.appiconset/linnet.png'));
for (const ink of ['black', 'white']) {
  for (const scale of [2, 3]) {
    picture(
      LAUNCH_POINTS * scale,
      { ...LINNET, side: 150, pen: 1.5 },
      ink,
    ).toFile(path.join(IOS, `Launch.imageset/${ink}@${scale}x.png`));
  }
}
