import { isPerPhone } from './per-phone.cjs';

const compiled = new Map();

function codeOf(file) {
  if (!compiled.has(file)) {
    globalThis.takeModuleCode = (bind, requireShared) =>
      compiled.set(file, { bind, requireShared, paths: {} });
    try {
      jest.isolateModules(() => require(file));
    } finally {
      delete globalThis.takeModuleCode;
    }
  }
  return compiled.get(file);
}

/**
 * A module registry for one launch of the app. `standIns` gives a module's exports by package name
 * or file, and `wrap(file, exports)` may replace those of any module that is loaded.
 */
export function newLoader({ globals, standIns, wrap }) {
  const modules = new Map();

  function load(file) {
    if (file in standIns) return standIns[file];
    if (modules.has(file)) return modules.get(file).exports;

    const { bind, requireShared, paths } = codeOf(file);
    const requireOwn = (request) => {
      if (request in standIns) return standIns[request];
      const target = (paths[request] ??= requireShared.resolve(request));
      return isPerPhone(target) ? load(target) : requireShared(request);
    };
    const module = { exports: {} };
    modules.set(file, module);
    bind(globals)(module, module.exports, requireOwn);
    module.exports = wrap(file, module.exports);
    return module.exports;
  }

  return load;
}
