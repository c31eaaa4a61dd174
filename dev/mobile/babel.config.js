module.exports = require('@miyar/mobile/babel.config');
