/** The photo path's two stories, and a photo of nothing, drawn in code. Each is a JPEG. */
import sharp from 'sharp';
import { photographPage } from './pages';

const DOG = `<g transform="translate(760 600) scale(.62)" stroke-linecap="round" stroke-linejoin="round">
  <ellipse cx="215" cy="398" rx="200" ry="20" fill="#b8975a" opacity=".5"/>
  <g fill="none" stroke="#9c5f24" stroke-width="30"><path d="M165 250l10 75-4 60h-14M300 250l-8 65 14 35-4 35h-14"/></g>
  <path d="M350 185q70-20 62-105" fill="none" stroke="#b9752f" stroke-width="26"/>
  <path d="M95 120q45-15 75 40q90 8 160 0q55 20 35 85q-25 35-85 22q-70 28-140 18q-60-30-45-165z" fill="url(#fur)"/>
  <g fill="none" stroke="#c4823a" stroke-width="34"><path d="M128 250l-2 75-2 65h-16M335 235l5 70 24 40-4 45h-16"/></g>
  <path d="M94 165q38 25 36 105q-45-30-36-105z" fill="#f6e3c0"/>
  <path d="M90 160q38 8 66-22" fill="none" stroke="#c9302c" stroke-width="13"/>
  <ellipse cx="92" cy="88" rx="60" ry="56" fill="url(#fur)"/>
  <path d="M22 122q4 45 24 40q14-6 12-36z" fill="#e8707e"/>
  <path d="M60 72q-40 10-66 14q-14 26 14 42q45 12 84-8z" fill="#edcb94"/>
  <path d="M6 118q35 14 68-4" fill="none" stroke="#4a2a10" stroke-width="4"/>
  <ellipse cx="-2" cy="92" rx="15" ry="12" fill="#221610"/>
  <circle cx="66" cy="68" r="8" fill="#221610"/><circle cx="63" cy="65" r="2.5" fill="#fff"/>
  <path d="M105 38q50-2 56 55q0 45-24 44q-34-22-32-99z" fill="#86491a"/>
</g>`;

const BEACH = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#4aa8ee"/><stop offset="1" stop-color="#d6f0ff"/></linearGradient>
  <linearGradient id="sea" x2="0" y2="1"><stop stop-color="#1479b8"/><stop offset="1" stop-color="#5fd3d6"/></linearGradient>
  <linearGradient id="sand" x2="0" y2="1"><stop stop-color="#e3c68b"/><stop offset="1" stop-color="#f8e4b3"/></linearGradient>
  <linearGradient id="fur" x2="0" y2="1"><stop stop-color="#d99a4c"/><stop offset="1" stop-color="#c4823a"/></linearGradient>
  <rect width="1200" height="370" fill="url(#sky)"/><circle cx="470" cy="130" r="62" fill="#ffe873"/>
  <path d="M800 190a40 40 0 0 1 50-50a60 60 0 0 1 112-6a42 42 0 0 1 62 56zM90 250a30 30 0 0 1 40-36a46 46 0 0 1 86 0a28 28 0 0 1 40 36z" fill="#fff"/>
  <rect y="500" width="1200" height="400" fill="url(#sand)"/>
  <path d="M0 360h1200v200q-150 50-300 20t-300 10t-300 20t-300 20z" fill="url(#sea)"/>
  <path d="M1200 560q-150 50-300 20t-300 10t-300 20t-300 20" fill="none" stroke="#fff" stroke-width="18"/>
  <path d="M60 440q40-16 80 0t80 0M330 500q50-18 100 0t100 0M400 410q30-12 60 0t60 0M900 420q40-14 80 0" fill="none" stroke="#fff" stroke-width="5" opacity=".8"/>
  ${DOG}
</svg>`;

const REFRAIN = 'Come home, the tide is turning\nI left the lantern burning';

export const PRINTED_POEM = {
  title: 'Harbour Song',
  verse: [
    REFRAIN,
    'The gulls have gone to sleep\nThe bay is dark and deep',
    REFRAIN,
  ].join('\n\n'),
  pageNumber: '42',
};

/** The dog stands right of the middle. The file says where it was taken. */
export function dogOnABeach() {
  return sharp(Buffer.from(BEACH))
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '50/1 12/1 0/1' } })
    .jpeg({ quality: 90 })
    .toBuffer();
}

export function poemUnderALamp(design = PRINTED_POEM) {
  return photographPage(design, {
    tiltDegrees: 6,
    keystone: 0.08,
    shade: 0.5,
    longSidePx: 1000,
  });
}

export function blankWall() {
  return sharp({
    create: { width: 640, height: 480, channels: 3, background: '#c8553d' },
  })
    .jpeg()
    .toBuffer();
}
