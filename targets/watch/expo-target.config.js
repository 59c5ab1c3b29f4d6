/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = ({ name, ios }) => ({
  type: 'watch',
  name: 'NadiloWatch',
  displayName: name,
  bundleIdentifier: '.watch',
  deploymentTarget: '10.0',
  icon: '../../assets/watch-icon.png',
  entitlements: { 'com.apple.security.application-groups': [`group.${ios.bundleIdentifier}`] },
});
