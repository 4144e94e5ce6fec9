/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'MilepennyWidgets',
  displayName: 'Milepenny',
  bundleIdentifier: '.widgets',
  // The app's own minimum. The default, 18.0, would hide the widgets on iOS 16 and 17.
  deploymentTarget: '16.4',
};
