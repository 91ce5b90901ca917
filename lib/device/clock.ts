export interface Clock {
  getCurrentTime: () => Date;
  /** Returns a function that cancels the timer. */
  startTimer: (callback: () => void, delayMs: number) => () => void;
}

export const systemClock: Clock = {
  getCurrentTime: () => new Date(),
  startTimer: (callback, delayMs) => {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
