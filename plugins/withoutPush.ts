import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-widgets always adds the push entitlement. Nadilo updates its Live Activity itself. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

export default withoutPush;
