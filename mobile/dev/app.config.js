const path = require('node:path')

const { getConfig } = require('expo/config')

const { name, slug, scheme, version, orientation, userInterfaceStyle } = getConfig(path.dirname(module.path), {
  skipPlugins: true,
}).exp

/** The app's configuration without its store settings, plus the browser as a platform. */
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
}
