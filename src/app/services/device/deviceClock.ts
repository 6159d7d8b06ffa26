import type { Clock } from '../Clock';

export const deviceClock: Clock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  scheduleAt(time, callback) {
    const timeoutId = setTimeout(callback, time - Date.now());
    return { remove: () => clearTimeout(timeoutId) };
  },
};
