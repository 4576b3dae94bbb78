/** Like `Promise.all`, but rejects only after every promise has settled, so that no task outlives a failure. */
export async function waitForAll<Promises extends unknown[] | []>(
  promises: Promises,
): Promise<{ -readonly [Index in keyof Promises]: Awaited<Promises[Index]> }> {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
