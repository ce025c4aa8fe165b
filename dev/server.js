const { readFile } = require('node:fs/promises');
const path = require('node:path');
const Metro = require('metro');
const postcss = require('postcss');
const tailwindcss = require('tailwindcss');
const loadTailwindConfig = require('tailwindcss/loadConfig');

const PROJECT_DIRECTORY = path.dirname(__dirname);
const HOST = '127.0.0.1';
const PORT = Number(process.env.PORT ?? 8080);
const IS_DEVELOPMENT = process.env.NODE_ENV !== 'production';
const BUNDLE_URL = `/dev/index.bundle?platform=web&dev=${IS_DEVELOPMENT}&minify=false&lazy=false`;

const tailwindConfig = loadTailwindConfig(path.join(PROJECT_DIRECTORY, 'tailwind.config.js'));
const fontNames = Object.values(tailwindConfig.theme.extend.fontFamily);

function readProjectFile(filePath) {
  return readFile(path.join(PROJECT_DIRECTORY, filePath));
}

async function renderPage() {
  return String(await readProjectFile('dev/index.html')).replace('BUNDLE_URL', BUNDLE_URL);
}

async function compileStyles() {
  const sources = await Promise.all(['global.css', 'dev/preview.css'].map(readProjectFile));
  const fontFaces = fontNames.map(
    (name) => `@font-face { font-family: '${name}'; src: url('/fonts/${name}.ttf'); }`,
  );
  const source = [...fontFaces, ...sources].join('\n');
  return (await postcss([tailwindcss()]).process(source, { from: undefined })).css;
}

function createFileRoute(contentType, filePath) {
  return { contentType, getBody: () => readProjectFile(filePath) };
}

const CANVASKIT_DIRECTORY = 'node_modules/canvaskit-wasm/bin/full';
const ROUTES = new Map([
  ['/', { contentType: 'text/html', getBody: renderPage }],
  ['/styles.css', { contentType: 'text/css', getBody: compileStyles }],
  [
    '/vendor/canvaskit.js',
    createFileRoute('text/javascript', `${CANVASKIT_DIRECTORY}/canvaskit.js`),
  ],
  [
    '/vendor/canvaskit.wasm',
    createFileRoute('application/wasm', `${CANVASKIT_DIRECTORY}/canvaskit.wasm`),
  ],
  [
    '/vendor/sql-wasm-browser.wasm',
    createFileRoute('application/wasm', 'node_modules/sql.js/dist/sql-wasm-browser.wasm'),
  ],
  ...fontNames.map((name) => [
    `/fonts/${name}.ttf`,
    createFileRoute('font/ttf', `assets/fonts/${name}.ttf`),
  ]),
]);

function serveRoute(request, response, next) {
  const route = ROUTES.get(request.url.split('?')[0]);
  if (!route) {
    next();
    return;
  }
  route
    .getBody()
    .then((body) => response.setHeader('Content-Type', route.contentType).end(body), next);
}

async function startServer() {
  const origin = `http://${HOST}:${PORT}`;
  const config = await Metro.loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
    port: PORT,
  });
  await Metro.runServer(config, { host: HOST, unstable_extraMiddleware: [serveRoute] });
  console.log('Bundling the preview…');
  const response = await fetch(origin + BUNDLE_URL);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`Bundling failed with status=${response.status}: ${body}`);
  }
  console.log(`Fresh install: ${origin}/`);
  console.log(`Sample club:   ${origin}/?club=sample`);
}

startServer().catch((error) => {
  console.error(error);
  process.exit(1);
});
