/** Intercepts the platform calls that change the disk, so that a test can inject a fault at the nth one. */

const WRITE_METHODS = {
  database: ['write'],
  downloads: ['fetch'],
  engine: ['sing', 'play', 'mix', 'writeWav', 'writeM4a', 'unpack'],
  files: ['makeFolder', 'writeText', 'writeBytes', 'copy', 'move', 'remove'],
  images: ['crop', 'draw'],
  transcoder: ['encode', 'decode'],
};

export type Operation = {
  index: number;
  /** Such as `engine.mix`. */
  name: string;
  execute(): Promise<unknown>;
};

export type Interceptor = (operation: Operation) => Promise<unknown>;

export function interceptWrites(platform, interceptor: Interceptor) {
  let operationCount = 0;
  // Rendering one clip at a time makes the order of operations deterministic.
  const result = {
    ...platform,
    engine: { ...platform.engine, threads: async () => 1 },
  };
  for (const [adapter, methods] of Object.entries(WRITE_METHODS)) {
    result[adapter] = { ...result[adapter] };
    for (const method of methods) {
      const original = platform[adapter][method].bind(platform[adapter]);
      result[adapter][method] = (...args) =>
        interceptor({
          index: operationCount++,
          name: `${adapter}.${method}`,
          execute: () => original(...args),
        });
    }
  }
  return result;
}
