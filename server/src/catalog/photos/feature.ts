import type { Feature } from '../../platform/feature';
import { notFound } from '../../platform/http/errors';
import { route } from '../../platform/http/route';
import { enforceSharedLimit } from '../../platform/limits';
import { cleanUpPhotos, deletePhotoFiles } from './clean-up';
import { withUpload } from './receive-upload';
import { storePhoto } from './store-photo';

const UPLOAD_LIMIT = {
  name: 'photo-uploads',
  points: 300,
  seconds: 3600,
  message: 'You can upload at most 300 photos an hour.',
};
const FILE_NAME = /^[0-9a-f-]{36}\.(jpg|webp)$/;

const upload = route('POST /photos', async ({ services, student, request, response }) => {
  await enforceSharedLimit(services, UPLOAD_LIMIT, student.id);
  return withUpload(request, response, (path) => storePhoto(services, student.id, path));
});

// An image tag cannot send a token, so a photo's random id is its key.
const download = route('GET /photos/:file', async ({ services, params, response }) => {
  const type = FILE_NAME.exec(params.file)?.[1];
  const bytes = type && (await services.photoStore.get(params.file));
  if (!bytes) throw notFound('photo');
  response.type(type).set('Cache-Control', 'public, max-age=31536000, immutable').end(bytes);
});

export const photosFeature: Feature = {
  routes: [upload, download],
  jobs: [deletePhotoFiles],
  sweeps: [{ name: 'unused-photos', every: 'hour', run: cleanUpPhotos }],
};
