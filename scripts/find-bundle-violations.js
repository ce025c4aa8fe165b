const MAX_BYTECODE_BYTES = 6_500_000;
const REQUIRED_PACKAGE = 'react-native-nitro-sqlite';
const FORBIDDEN_SOURCE_PATTERN = /^(dev|test)\/|(^|\/)node_modules\/(sql\.js|react-native-web)\//;

/**
 * @typedef {object} BundleSummary
 * @property {string[]} sourcePaths Bundled modules, relative to the project root.
 * @property {number} bytecodeBytes
 */

/**
 * @param {BundleSummary} bundle
 * @returns {string[]} One message for each violated release rule.
 */
function findBundleViolations({ sourcePaths, bytecodeBytes }) {
  const violations = sourcePaths
    .filter((sourcePath) => FORBIDDEN_SOURCE_PATTERN.test(sourcePath))
    .map((sourcePath) => `Development-only module is bundled: ${sourcePath}`);

  const requiredPathPrefix = `node_modules/${REQUIRED_PACKAGE}/`;
  if (!sourcePaths.some((sourcePath) => sourcePath.startsWith(requiredPathPrefix))) {
    violations.push(`Required package is not bundled: ${REQUIRED_PACKAGE}`);
  }
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(`bytecodeBytes=${bytecodeBytes} exceeds the limit of ${MAX_BYTECODE_BYTES}`);
  }
  return violations;
}

module.exports = { findBundleViolations };
