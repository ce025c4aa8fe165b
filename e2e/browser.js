const { execFileSync } = require('node:child_process');

/** CHROMIUM_PATH, or else the `chromium` command on PATH. */
function getChromiumPath() {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}

exports.launchOptions = {
  executablePath: getChromiumPath(),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
};
