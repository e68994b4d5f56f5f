import { apiClient, bodyOf } from '../testing/client';

/** Signs in by mailed code, as the app does. */
export async function signUp(world, email) {
  await world.anonymous.post('/auth/start', { email });
  const { body } = await world.anonymous.post('/auth/verify', {
    email,
    code: await world.codeMailedTo(email),
  });
  return { ...body.user, token: body.token, ...apiClient(world.url, body.token) };
}

/** Deletes the account, and signs up again with its address. */
export async function startOver(world, student) {
  bodyOf(await student.delete('/me'));
  return signUp(world, student.email);
}

/** Asks to link a PayPal address, and gives the codes that were mailed for it. */
export async function paypalCodes(world, student, email) {
  bodyOf(await student.put('/me/paypal', { email }));
  const toCampus = (await world.mail(student.email)).find(({ text }) =>
    text.includes('different PayPal address'),
  );
  return { code: await world.codeMailedTo(email), campusCode: toCampus?.text.match(/\d{6}/)[0] };
}

export async function linkPaypal(world, student, email) {
  return bodyOf(await student.post('/me/paypal/verify', await paypalCodes(world, student, email)));
}
