const { createHash } = require('node:crypto');
const babelJest = require('babel-jest').default;
const { isPerPhone } = require('./per-phone.cjs');

// Jest runs a module once. This hands its code to loader.js, to run for each phone with that
// phone's globals. Imported in the usual way, the module behaves as usual.
const reusable = (code) =>
  '(globalThis.takeModuleCode ?? ((bind) => bind({})(module, exports, require)))(' +
  `(globals) => { with (globals) return function (module, exports, require) {${code}\n} }, require);`;

exports.createTransformer = (options) => {
  const babel = babelJest.createTransformer(options);
  return {
    canInstrument: true,
    getCacheKey: (source, file, ...rest) =>
      createHash('sha1')
        .update(babel.getCacheKey(source, file, ...rest))
        .update(isPerPhone(file) ? reusable('') : '')
        .digest('hex'),
    process(source, file, ...rest) {
      const compiled = babel.process(source, file, ...rest);
      return isPerPhone(file) ? { ...compiled, code: reusable(compiled.code) } : compiled;
    },
  };
};
