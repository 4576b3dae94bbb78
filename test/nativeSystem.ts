/** Stands where Swift and Kotlin do, as src/platform/phone/system.ts describes them. */
export const phone = {
  queue: [],
  /** Commands in the order in which they ended. */
  ended: [],
  /** How long a command takes. */
  delayMs: (_request): number => 0,
  post(action) {
    phone.queue.push(action);
    running.forEach(each => each.look());
  },
};

const running = new Map();

export default {
  run: (requestId, command, json) =>
    new Promise((resolve, reject) => {
      const request = JSON.parse(json);
      const end = (settle, value) => {
        running.delete(requestId);
        phone.ended.push([command, request]);
        settle(value);
      };
      const look = () =>
        command === 'awaitAction' &&
        phone.queue.length > 0 &&
        end(resolve, JSON.stringify(phone.queue[0]));
      running.set(requestId, {
        look,
        cancel: () => end(reject, new Error('Cancelled')),
      });
      if (command === 'dropAction') {
        phone.queue.shift();
      }
      if (command === 'awaitAction' || command === 'delaySuspension') {
        look();
      } else {
        setTimeout(() => end(resolve, '{}'), phone.delayMs(request));
      }
    }),
  cancel: requestId => running.get(requestId)?.cancel(),
};
