const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = (context, name, platform) => {
  // Its ES module build bundles without complaint and then crashes at load.
  if (name === 'class-validator') return { type: 'sourceFile', filePath: require.resolve(name) };
  // Only our own packages are read from source; some libraries publish that condition too.
  const conditions = name.startsWith('@fleet/') ? { unstable_conditionNames: ['source'] } : {};
  return context.resolveRequest({ ...context, ...conditions }, name, platform);
};

module.exports = config;
