const { TestEnvironment } = require('jest-environment-node');

const startingZone = process.env.TZ;

function setTimeZone(zone = startingZone) {
  if (zone === undefined) delete process.env.TZ;
  else process.env.TZ = zone;
}

/** Gives tests `setTimeZone`. Their own `process.env` is a copy, which Node's dates do not watch. */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
  }

  async handleTestEvent(event) {
    if (event.name === 'test_done') setTimeZone();
  }
};
