/** Imports an asset as its path, from which the fake of expo-asset reads it. */
module.exports = { process: (_content, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }) };
