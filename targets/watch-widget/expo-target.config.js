/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ name, ios }) => ({
  type: 'watch-widget',
  name: 'NadiloComplication',
  displayName: name,
  bundleIdentifier: '.watch.complication',
  deploymentTarget: '10.0',
  entitlements: { 'com.apple.security.application-groups': [`group.${ios.bundleIdentifier}`] },
});
