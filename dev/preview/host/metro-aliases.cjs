const fs = require('node:fs');
const path = require('node:path');

const PREVIEW = path.dirname(__dirname);

// What a phone does and react-native-web does not: the end of a file's path, and its stand-in.
const PHONE_PARTS = Object.entries({
  'app/App.js': 'PreviewApp',
  'react-native-web/dist/exports/Dimensions/index.js': 'Dimensions',
  'react-native-web/dist/exports/RefreshControl/index.js': 'RefreshControl',
  'react-native-web/dist/exports/Switch/index.js': 'Switch',
  'react-native-web/dist/exports/Text/index.js': 'Text',
  'react-native-web/dist/exports/TextInput/index.js': 'TextInput',
  'react-native-safe-area-context/lib/module/NativeSafeAreaProvider.web.js': 'SafeArea',
}).map(([ending, part]) => ({
  ending: path.join(path.sep, ending),
  standIn: path.join(PREVIEW, 'Phone', `${part}.js`),
}));

function packageTwin(name) {
  const twin = path.join(PREVIEW, 'packages', `${name}.js`);
  return /^[@\w]/.test(name) && fs.existsSync(twin) ? twin : null;
}

const phonePart = (file) => PHONE_PARTS.find(({ ending }) => file?.endsWith(ending))?.standIn;

module.exports = function withPreviewAliases(config) {
  const resolveForApp = config.resolver.resolveRequest;

  config.watchFolders.push(PREVIEW);
  config.resolver.resolveRequest = (context, name, platform) => {
    const unlessItself = (filePath) =>
      filePath && filePath !== context.originModulePath && { type: 'sourceFile', filePath };

    const twin = unlessItself(packageTwin(name));
    if (twin) return twin;
    const found = resolveForApp(context, name, platform);
    return unlessItself(phonePart(found.filePath)) || found;
  };
  return config;
};
