export const DEFAULT_API_URL = window.location.origin;
