// The built preview in headless Chromium, for the browser tests, the benchmark
// and the screenshots. Set CHROMIUM where the browser is not on the PATH.
const {existsSync} = require('node:fs');
const {readFile} = require('node:fs/promises');
const {createServer} = require('node:http');
const path = require('node:path');
const {chromium} = require('playwright-core');

const BUILT = path.resolve(process.env.PREVIEW_DIR ?? 'web/dist');
const TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
};

const findChromium = () =>
  process.env.CHROMIUM ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap(name =>
      process.env.PATH.split(path.delimiter).map(folder =>
        path.join(folder, name),
      ),
    )
    .find(existsSync);

const serve = () =>
  new Promise(resolve => {
    const server = createServer(async (request, response) => {
      const {pathname} = new URL(request.url, 'http://127.0.0.1');
      const file = path.join(BUILT, pathname === '/' ? 'index.html' : pathname);
      const body = await readFile(file).catch(() => null);
      response.writeHead(body ? 200 : 404, {
        'content-type': TYPES[path.extname(file)] ?? 'application/octet-stream',
      });
      response.end(body);
    }).listen(0, '127.0.0.1', () => resolve(server));
  });

const openPreview = async (chromiumFlags = []) => {
  const server = await serve();
  const url = `http://127.0.0.1:${server.address().port}/`;
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', ...chromiumFlags],
  });

  return {
    browser,

    // An empty app on a phone of its own. `faults` collects console errors and
    // any request for something other than the preview.
    newPhone: async (options = {}) => {
      const context = await browser.newContext({
        viewport: {width: 390, height: 844},
        locale: 'en-US',
        ...options,
      });
      const page = await context.newPage();
      const faults = [];
      page.setDefaultTimeout(15000);
      page.on('pageerror', error => faults.push(error.stack));
      page.on(
        'console',
        message => message.type() === 'error' && faults.push(message.text()),
      );
      page.on('request', request => {
        if (/^https?:/.test(request.url()) && !request.url().startsWith(url))
          faults.push(request.url());
      });
      await page.goto(url);
      return {page, faults, close: () => context.close()};
    },

    close: async () => {
      await browser.close();
      server.close();
    },
  };
};

module.exports = {openPreview};
