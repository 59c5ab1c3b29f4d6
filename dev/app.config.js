const { version } = require('../package.json');

// The dev entry runs inside Expo Go or a development build, so it has no native settings of its own.
module.exports = {
  name: 'Nadilo',
  slug: 'nadilo',
  scheme: 'nadilo',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
};
