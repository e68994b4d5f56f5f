// Only the web build lives under a base URL. On a phone it would also move the app's own assets.
module.exports = ({ config }) => ({
  ...config,
  experiments: { ...config.experiments, baseUrl: process.env.WEB_BASE_URL },
});
