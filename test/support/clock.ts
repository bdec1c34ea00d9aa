/** Sets the date and time, which then run on. Timers stay real, since the API stub uses sockets. */
export function setCurrentTime(timestamp: string) {
  jest.useFakeTimers({
    now: new Date(timestamp),
    advanceTimers: true,
    doNotFake: [
      'cancelAnimationFrame',
      'cancelIdleCallback',
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'requestIdleCallback',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
}

afterEach(() => {
  jest.useRealTimers();
});
