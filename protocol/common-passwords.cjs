// CommonJS, so that the list is loaded on first use: unpacking it would slow every start.
exports.isListed = (password) => require('fxa-common-password-list').test(password);
