export const TOKEN_KEY = 'session-token';
