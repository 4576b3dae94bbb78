// @ts-check
/**
 * Finds uses of globals and built-in members that Hermes lacks. `hermesc` rejects unsupported
 * syntax, but a missing API fails only when the phone executes it.
 * The lists describe Hermes 260318099 in React Native 0.89.
 */
import { transformSync } from '@babel/core';

/** @import { NodePath, types } from '@babel/core' */
/** @typedef {NodePath<types.Identifier | types.MemberExpression | types.OptionalMemberExpression>} ReferencePath */

const HERMES_GLOBALS = `
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date Error
  EvalError FinalizationRegistry Float32Array Float64Array Function HermesInternal Infinity
  Int16Array Int32Array Int8Array Intl Iterator JSON Map Math NaN Number Object Promise Proxy
  RangeError ReferenceError Reflect RegExp Set String Symbol SyntaxError TextDecoder TextEncoder
  TypeError URIError Uint16Array Uint32Array Uint8Array Uint8ClampedArray WeakMap WeakRef WeakSet
  arguments atob btoa decodeURI decodeURIComponent encodeURI encodeURIComponent escape eval
  globalThis isFinite isNaN parseFloat parseInt undefined unescape`;

const REACT_NATIVE_GLOBALS = `
  AbortController AbortSignal Blob CustomEvent DOMException DOMRect Element ErrorUtils Event
  EventTarget File FileReader FormData HTMLElement Headers Node Request Response URL
  URLSearchParams WebSocket XMLHttpRequest __DEV__ alert cancelAnimationFrame cancelIdleCallback
  clearImmediate clearInterval clearTimeout console fetch global nativePerformanceNow navigator
  performance process queueMicrotask requestAnimationFrame requestIdleCallback self setImmediate
  setInterval setTimeout structuredClone window`;

const METRO_GLOBALS = '__METRO_GLOBAL_PREFIX__ __d __r';

const AVAILABLE_GLOBALS = new Set(
  `${HERMES_GLOBALS} ${REACT_NATIVE_GLOBALS} ${METRO_GLOBALS}`.split(/\s+/),
);

/** A name that starts with a dot is an instance method, which matches on any receiver. */
const MISSING_MEMBERS = new Set(
  `Array.fromAsync Intl.DisplayNames Intl.DurationFormat Intl.ListFormat Intl.Locale
  Intl.PluralRules Intl.RelativeTimeFormat Intl.Segmenter Intl.supportedValuesOf JSON.isRawJSON
  JSON.rawJSON Math.f16round RegExp.escape Symbol.asyncDispose Symbol.dispose Symbol.species
  Symbol.unscopables .formatRange .formatRangeToParts .getFloat16 .getOrInsert .getOrInsertComputed
  .setFloat16 .transferToFixedLength`.split(/\s+/),
);

/**
 * Reviewed uses that cannot fail on a phone, by package.
 * @type {Record<string, string[]>}
 */
const EXEMPTIONS = {
  // It defines this global before reading it.
  '@react-navigation/native': ['REACT_NAVIGATION_DEVTOOLS'],
  // Its native module installs the first two, and only its web renderer uses the rest.
  '@shopify/react-native-skia': [
    'SkiaApi',
    'SkiaViewApi',
    'HTMLCanvasElement',
    'HTMLImageElement',
    'HTMLVideoElement',
    'ImageBitmap',
    'OffscreenCanvas',
    'SVGImageElement',
    'Symbol.dispose',
  ],
  // Only its asynchronous functions start workers, and the PDF libraries call none.
  fflate: ['Worker', 'postMessage'],
  // It has fallbacks for the first two, and no message uses the others: see hermes.test.ts.
  i18next: [
    'Intl.Locale',
    'Intl.PluralRules',
    'Intl.ListFormat',
    'Intl.RelativeTimeFormat',
  ],
  // The app renders no VirtualView.
  'react-native': ['VirtualViewMode', 'VirtualViewRenderState'],
  // React Native's runtime sets this flag.
  'react-native-get-random-values': ['RN$Bridgeless'],
  // Only its test utilities and its web sensors use these.
  'react-native-reanimated': ['jest', 'location'],
  // The app passes its own `imageOperations`, so no canvas is created.
  smartcrop: ['document'],
  // Only the helpers for `using` declarations read these.
  tslib: ['Symbol.asyncDispose', 'Symbol.dispose'],
  // index.js imports react-native-get-random-values first.
  uuid: ['crypto'],
};

/**
 * Returns the name of the missing API that the expression refers to, if it refers to one.
 * @param {ReferencePath} path
 * @returns {string | undefined}
 */
function getMissingApiName(path) {
  const { node, scope } = path;
  if (node.type === 'Identifier') {
    const isGlobal = path.isReferenced() && !scope.getBinding(node.name);
    return isGlobal && !AVAILABLE_GLOBALS.has(node.name)
      ? node.name
      : undefined;
  }
  if (node.computed || node.property.type !== 'Identifier') {
    return undefined;
  }
  const member = `.${node.property.name}`;
  const receiver = node.object.type === 'Identifier' ? node.object.name : '';
  return [receiver + member, member].find(name => MISSING_MEMBERS.has(name));
}

/**
 * Lists the missing APIs that a module uses, less those that it tests with `typeof` or that are exempt.
 * @param {string} modulePath
 * @param {string} code
 * @returns {string[]}
 */
export function findMissingApis(modulePath, code) {
  /** @type {Set<string>} */
  const usedNames = new Set();
  /** @type {Set<string>} */
  const guardedNames = new Set();
  /** @param {ReferencePath} path */
  function recordUse(path) {
    const name = getMissingApiName(path);
    if (name) {
      const isGuard = path.parentPath.isUnaryExpression({ operator: 'typeof' });
      (isGuard ? guardedNames : usedNames).add(name);
    }
  }
  const visitor = {
    Identifier: recordUse,
    MemberExpression: recordUse,
    OptionalMemberExpression: recordUse,
  };
  transformSync(code, {
    babelrc: false,
    browserslistConfigFile: false,
    configFile: false,
    code: false,
    sourceType: 'script',
    plugins: [{ visitor }],
  });
  const packageName = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(
    modulePath,
  )?.[1];
  const exemptNames = EXEMPTIONS[packageName ?? ''] ?? [];
  return [...usedNames].filter(
    name => !guardedNames.has(name) && !exemptNames.includes(name),
  );
}
