import { readdirSync } from 'node:fs';
import { SIGNED_IN_ROUTES, SIGNED_OUT_ROUTES } from './routes';

test('every route is listed as signed-in or signed-out, since an unlisted one would be open to both', () => {
  const files = readdirSync('src/app', { recursive: true, encoding: 'utf8' });
  const routes = files
    .filter((file) => file.endsWith('.tsx') && !/^[_+]/.test(file))
    .map((file) => (file.startsWith('(tabs)') ? '(tabs)' : file.replace('.tsx', '').replace('\\', '/')));
  expect(new Set(routes)).toEqual(new Set([...SIGNED_IN_ROUTES, ...SIGNED_OUT_ROUTES]));
});
