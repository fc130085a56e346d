// Firebase deploys one function per export. Only CommonJS can export a computed set of names.
module.exports = require('./index.js').functions;
