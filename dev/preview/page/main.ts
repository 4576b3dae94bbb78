/** Loads what a phone has built in, Skia and the fonts, before any screen asks for them. */
/// <reference types="vite/client" />
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { handleRefusedPlays } from './devices';
import { addIdleCallbackTimeout } from './idleCallbacks';

const FONTS = import.meta.glob<string>('../../../assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

async function loadFont([file, url]: [string, string]): Promise<void> {
  const family = file.replace(/^.*\/|\.ttf$/g, '');
  document.fonts.add(await new FontFace(family, `url(${url})`).load());
}

handleRefusedPlays();
addIdleCallbackTimeout();
Promise.all([
  LoadSkiaWeb({ locateFile: () => canvasKitUrl }),
  ...Object.entries(FONTS).map(loadFont),
]).then(() => import('./start'));
