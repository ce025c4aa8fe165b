const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

// CanvasKit checks its arguments with instanceof, so it must load in the same realm as the tests.
module.exports = async function loadCanvasKit() {
  globalThis.CanvasKit = await initCanvasKit();
};
