import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { enforceSharedLimit } from '../../platform/limits';
import { cleanUpPhotos, deletePhotoFiles } from './clean-up';
import { watchHiddenPhotos } from './public-photos';
import { cleanUpUploads, withUpload } from './receive-upload';
import { sendPhoto } from './send-photo';
import { storePhoto } from './store-photo';

const UPLOAD_LIMIT = {
  name: 'photo-uploads',
  points: 300,
  seconds: 3600,
  message: 'You can upload at most 300 photos an hour.',
};

const upload = route('POST /photos', async ({ services, student, query, request, response }) => {
  await enforceSharedLimit(services, UPLOAD_LIMIT, student.id);
  return withUpload(request, response, (path) =>
    storePhoto(services, student.id, { path, findIsbn: query.find === 'isbn' }),
  );
});

const download = route('GET /photos/:file', ({ services, params, query, response }) =>
  sendPhoto(services, response, params.file, query.for),
);

export const photosFeature: Feature = {
  routes: [upload, download],
  jobs: [deletePhotoFiles],
  sweeps: [
    { name: 'unused-photos', every: 'hour', run: cleanUpPhotos },
    { name: 'abandoned-uploads', every: 'hour', run: cleanUpUploads },
  ],
  watch: watchHiddenPhotos,
};
