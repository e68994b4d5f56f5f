import Constants from 'expo-constants';

// Only for development: metro.config.js refuses to bundle a release that has no address.
const developersMachine = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';

export const DEFAULT_API_URL = `http://${developersMachine}:3000`;
