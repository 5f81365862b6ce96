const {readFile} = require('node:fs/promises');

const POLL_MS = 25;
const PATIENCE_MS = 8000;

// Drives the preview by testID. __tests__/support/screenDriver.js offers the same
// calls in Jest, so a flow is written once. `which` is an index, or text to find.
const pageDriver = page => {
  const all = id => page.getByTestId(id).filter({visible: true});
  const one = (id, which = 0) =>
    typeof which === 'number'
      ? all(id).nth(which)
      : all(id).filter({hasText: which}).first();

  const driver = {
    page,
    taps: 0,

    tap: async (id, which) => {
      driver.taps += 1;
      await one(id, which).click();
    },
    type: (id, text) => one(id).fill(text),
    texts: id => all(id).allTextContents(),
    value: id => one(id).inputValue(),
    restart: () => page.reload(),

    // Runs an assertion until it holds, since the page changes in its own time.
    eventually: async check => {
      for (let waited = 0; ; waited += POLL_MS) {
        try {
          return await check();
        } catch (error) {
          if (waited > PATIENCE_MS) throw error;
          await page.waitForTimeout(POLL_MS);
        }
      }
    },

    exportBackup: async () => {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        driver.tap('settings-export'),
      ]);
      return readFile(await download.path(), 'utf8');
    },

    pickBackup: async text => {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        driver.tap('settings-restore'),
      ]);
      await chooser.setFiles({
        name: 'backup.json',
        mimeType: 'application/json',
        buffer: Buffer.from(text),
      });
    },
  };
  return driver;
};

module.exports = {pageDriver};
