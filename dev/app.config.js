const { expo } = require('../app.json');

// Icons and config plugins apply to native builds, which use the root project.
const { name, slug, scheme, version, userInterfaceStyle, experiments } = expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  experiments,
  platforms: ['web'],
  web: { favicon: '../assets/images/icon.png' },
};
