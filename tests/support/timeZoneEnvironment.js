const { TestEnvironment } = require('jest-environment-node');

/** Adds the global `setTimeZone(name)`. Inside a test, `process.env` is a copy that Node does not read. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  async handleTestEvent({ name }) {
    if (name === 'setup' || name === 'test_done') process.env.TZ = 'UTC';
  }
};
