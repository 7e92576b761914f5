import { Command } from 'commander';
import { spawnExpo } from '#dev/expo';
import { PREVIEW_SETTINGS } from './build-settings.js';

const { port } = new Command('npm run watch --')
  .description('keep the preview built as files change')
  .option('--port <port>', 'where Metro listens', '8359')
  .parse()
  .opts();

console.log(`Run the demo, screens and tests with CABLETOW_METRO_URL=http://localhost:${port}`);
const metro = spawnExpo(['start', '--localhost', '--no-dev', '--port', port], {
  ...PREVIEW_SETTINGS,
  // Expo watches no files when CI is set.
  CI: '0',
  EXPO_UNSTABLE_HEADLESS: '1',
});
process.on('SIGTERM', () => metro.kill());
metro.on('exit', (code) => process.exit(code ?? 0));
