const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

const commonJs = (name) => ({ type: 'sourceFile', filePath: require.resolve(name) });

config.resolver.resolveRequest = (context, name, platform) => {
  // Its ES module build bundles without complaint and then crashes at load.
  if (name === 'class-validator') return commonJs(name);
  // One small copy, where class-validator would add the largest for rules that we do not use.
  if (/^libphonenumber-js\/(min|max)$/.test(name)) return commonJs('libphonenumber-js/min');
  // Only our own packages are read from source; some libraries publish that condition too.
  const conditions = name.startsWith('@fleet/') ? { unstable_conditionNames: ['source'] } : {};
  return context.resolveRequest({ ...context, ...conditions }, name, platform);
};

module.exports = config;
