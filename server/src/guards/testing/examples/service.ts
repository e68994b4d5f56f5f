import { plain } from '../reach';

export const examples = {
  'GET /health': plain,
  'GET /openapi.json': plain,
};
