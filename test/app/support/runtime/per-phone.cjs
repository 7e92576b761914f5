const PER_PHONE = /[\\/](app[\\/](Src|App\.js)|test[\\/]doubles|react-native-toast-message)\b/;

/** The modules that hold an app's state, of which every launch of every phone gets its own copy. */
exports.isPerPhone = (file) => PER_PHONE.test(file) && /(?<!\.test)\.js$/.test(file);
