import { apiClient } from '../testing/client';

/** Signs in by mailed code, as the app does. */
export async function signUp(world, email) {
  await world.anonymous.post('/auth/start', { email });
  const { body } = await world.anonymous.post('/auth/verify', {
    email,
    code: await world.codeMailedTo(email),
  });
  return { ...body.user, ...apiClient(world.url, body.token) };
}
