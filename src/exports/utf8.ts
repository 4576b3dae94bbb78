/** Text as the bytes of a file. */

// Hermes, browsers and Node all have it, but React Native's types don't.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

export const utf8 = (text: string): Uint8Array =>
  new TextEncoder().encode(text);
