const {name, slug, scheme, version, platforms, userInterfaceStyle} =
  require('../app.json').expo;

// Native builds are made from the root, so none of its native settings apply.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
};
