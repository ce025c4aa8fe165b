const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const Environment = require('./environment');

let canvasKitPromise;

/** Adds what rendering needs: React Native's export conditions, and CanvasKit for Skia. */
module.exports = class AppEnvironment extends Environment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    canvasKitPromise ??= initCanvasKit();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
