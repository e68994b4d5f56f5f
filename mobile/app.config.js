const { withEntitlementsPlist } = require('expo/config-plugins');

const appId = process.env.APP_ID;
const appleTeamId = process.env.APPLE_TEAM_ID;
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
// Both systems hand a link to the app only after asking its server, over HTTPS.
const host = apiUrl?.startsWith('https://') ? new URL(apiUrl).hostname : undefined;

const appLinks = {
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: [{ path: '/app' }, { pathPrefix: '/app/' }].map((path) => ({ scheme: 'https', host, ...path })),
};

// The app's notifications are local, and a free Apple team cannot sign the push entitlement.
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

module.exports = ({ config }) => ({
  ...config,
  ios: {
    ...config.ios,
    ...(appId && { bundleIdentifier: appId }),
    // Nor can it sign associated domains, so they wait for a named team.
    ...(appleTeamId && { appleTeamId, associatedDomains: host && [`applinks:${host}`] }),
  },
  android: { ...config.android, ...(appId && { package: appId }), intentFilters: host && [appLinks] },
  // The first plugin's changes are made last.
  plugins: [withoutPushEntitlement, ...config.plugins],
  // Only the web build lives under a base URL. On a phone it would also move the app's own assets.
  experiments: { ...config.experiments, baseUrl: process.env.WEB_BASE_URL },
});
