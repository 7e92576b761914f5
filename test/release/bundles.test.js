import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { SAMPLE_LODGES } from '#dev/samples/lodges';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '#dev/samples/logins';
import { HAS_COMPILER, MOST_BYTES, PLATFORMS, releaseExport } from './export.js';

const HERMES_MAGIC = 'c61fbc03c103191f';
const FONTS_IN_USE = [
  'Ionicons',
  'Poppins_400Regular',
  'Poppins_400Regular_Italic',
  'Poppins_600SemiBold',
  'Poppins_700Bold',
];
const SHIPPED_SOURCE = /^\/(app\/(index\.js|App\.js|Src\/)|protocol\/)/;
const MARKS_OF_TOOLING = [
  SAMPLE_PASSWORD,
  ...SAMPLE_LOGINS.map(({ member }) => member.displayName),
  ...SAMPLE_LODGES.flatMap(({ number, details }) => [number, details.name]),
  '/dev/pushes',
  'changeBiometricSet',
  'setFontScale',
  '127.0.0.1:8357',
];

const { build, read, bundleFileOf, remove } = releaseExport();
const sourcesOf = (platform) => JSON.parse(read(`${bundleFileOf(platform)}.map`)).sources;

before(build);
after(remove);

for (const platform of PLATFORMS) {
  describe(`the ${platform} release bundle`, () => {
    test('is Hermes bytecode', { skip: !HAS_COMPILER }, () => {
      assert.equal(read(bundleFileOf(platform)).toString('hex', 0, 8), HERMES_MAGIC);
    });

    test('is under 6 MB', (t) => {
      const { length } = read(bundleFileOf(platform));
      t.diagnostic(`${length} bytes`);
      assert.ok(length < MOST_BYTES, `It is ${length} bytes`);
    });

    test('is made of the app, protocol and libraries alone', () => {
      const ours = sourcesOf(platform).filter(
        (file) => file.startsWith('/') && !file.includes('/node_modules/'),
      );
      assert.ok(ours.includes('/app/App.js') && ours.includes('/protocol/problem.js'));
      assert.deepEqual(
        ours.filter((file) => !SHIPPED_SOURCE.test(file) || file.endsWith('.test.js')),
        [],
      );
    });

    test('holds no test login, sample or preview control', () => {
      const bundle = read(bundleFileOf(platform));
      const holds = (text) =>
        bundle.includes(text) || bundle.includes(Buffer.from(text, 'utf16le'));
      assert.ok(holds('No upcoming events'), 'The search finds the app’s own words');
      assert.deepEqual(MARKS_OF_TOOLING.filter(holds), []);
    });

    test('runs its ciphers natively, and holds nothing of the web build', () => {
      const has = (part) => sourcesOf(platform).some((file) => file.includes(part));
      assert.ok(has('/react-native-quick-crypto/') && has('/Device/chacha.js'));
      assert.deepEqual(
        ['/@noble/ciphers/chacha', '/react-native-web/', '/react-dom/', '/hash-wasm/'].filter(has),
        [],
      );
    });
  });
}

test('only the icon set and the font weights in use are bundled', () => {
  const assets = Object.values(JSON.parse(read('assetmap.json')));
  const fonts = assets.filter(({ type }) => /^(ttf|otf)$/.test(type)).map(({ name }) => name);
  assert.deepEqual(fonts.sort(), FONTS_IN_USE);
});
