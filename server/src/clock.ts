export interface Clock {
  getCurrentTime(): Date;
}

export const systemClock: Clock = { getCurrentTime: () => new Date() };
