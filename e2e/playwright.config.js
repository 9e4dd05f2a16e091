const {defineConfig} = require('@playwright/test');
const which = require('which');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map((command) => which.sync(command, {nothrow: true})).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);
  }
  return executablePath;
}

module.exports = defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 240_000,
  expect: {timeout: 20_000},
  use: {
    actionTimeout: 30_000,
    launchOptions: {executablePath: findChromium(), args: ['--disable-gpu', '--font-render-hinting=none']},
  },
  projects: [
    {name: 'tests', testDir: 'tests'},
    {name: 'screenshots', testDir: 'screenshots', timeout: 900_000},
    {name: 'benchmarks', testDir: '../benchmarks/app', testMatch: '*.bench.js', timeout: 900_000},
  ],
});
