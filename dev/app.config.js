const { expo } = require('../app.json');

// Only the JavaScript is served from here. The development build is made from ../app.json.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  experiments: expo.experiments,
  platforms: ['ios', 'android', 'web'],
};
