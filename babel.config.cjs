// The Babel configuration for Metro and Jest.
module.exports = { presets: ['babel-preset-expo'] }
