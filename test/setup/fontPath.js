/** A Jest transform: importing a font gives its path, from which Skia can load the real thing. */
module.exports = {
  getCacheKey: (_source, path) => require('node:crypto').hash('md5', path),
  process: (_source, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }),
};
