const { TestEnvironment } = require('jest-environment-node');
const initSqlJs = require('sql.js');

/**
 * Provides sql.js as `globalThis.sqlJs`, and sets the time zone. A test file chooses another zone
 * with the docblock pragma `@jest-environment-options {"timeZone": "America/Santiago"}`.
 */
module.exports = class Environment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    // Test code sees a copy of process.env. Only the real one, set here, changes the zone.
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone ?? 'Europe/London';
  }

  async setup() {
    await super.setup();
    this.global.sqlJs = await initSqlJs();
  }
};
