const { expo } = require('../app.json');

// Expo Go and the browser preview apply no native configuration, so only the common fields carry over.
const { name, slug, scheme, version, orientation, userInterfaceStyle, experiments } = expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  experiments,
  platforms: ['android', 'ios', 'web'],
  web: { lang: 'vi' },
};
