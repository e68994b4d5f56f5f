import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { chromiumWith } from '../../scripts/chromium';

const VIDEO = path.resolve(`.cache/e2e/camera-${process.env.TEST_PARALLEL_INDEX}.mjpeg`);

/** For `test.use`: a browser whose camera sees what `showToCamera` was last given. */
export const WITH_CAMERA = {
  launchOptions: chromiumWith(
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${VIDEO}`,
  ),
};

/** Holds a picture in front of the camera, a little askew, as a hand would. */
export async function showToCamera(picture: Buffer): Promise<void> {
  const background = '#777777';
  const askew = await sharp(picture).rotate(8, { background }).toBuffer();
  await mkdir(path.dirname(VIDEO), { recursive: true });
  await sharp(askew).resize(640, 480, { fit: 'contain', background }).jpeg().toFile(VIDEO);
}
