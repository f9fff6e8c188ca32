import { TestEnvironment } from 'jest-environment-node';

declare global {
  /** Defined only in test files that select this environment. */
  function setTimeZone(timeZone: string): void;
}

/** A test sees a copy of `process.env`, so only its environment can change the real `TZ`. */
export default class TimeZoneEnvironment extends TestEnvironment {
  private readonly defaultTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone: string) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.defaultTimeZone;
    await super.teardown();
  }
}
