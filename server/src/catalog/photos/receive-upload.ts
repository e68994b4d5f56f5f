import { randomUUID } from 'node:crypto';
import { readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Request, Response } from 'express';
import multer from 'multer';
import { ApiError } from '../../platform/http/errors';

const MAX_MEGABYTES = 20;
const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;
const FORM_OVERHEAD_BYTES = 64 * 1024;
const FILE_PREFIX = 'campus-market-upload-';
const ABANDONED_AFTER_MS = 3_600_000;

const parseForm = multer({
  storage: multer.diskStorage({
    filename: (_request, _file, name) => name(null, FILE_PREFIX + randomUUID()),
  }),
  limits: { fileSize: MAX_BYTES, files: 1, fields: 5, fieldSize: 1024 },
}).single('photo');

const tooLarge = (): ApiError =>
  new ApiError(413, 'photo_too_large', `A photo can be at most ${MAX_MEGABYTES} MB.`);
const noPhoto = (): ApiError =>
  new ApiError(422, 'photo_required', 'Send one photo, in the multipart field "photo".');

/** Streams the upload to a temporary file, which lasts only as long as `use`. */
export async function withUpload<Result>(
  request: Request,
  response: Response,
  use: (path: string) => Promise<Result>,
): Promise<Result> {
  if (Number(request.headers['content-length']) > MAX_BYTES + FORM_OVERHEAD_BYTES) throw tooLarge();
  const failure = await new Promise<unknown>((resolve) => parseForm(request, response, resolve));
  if (failure instanceof multer.MulterError && failure.code === 'LIMIT_FILE_SIZE') throw tooLarge();
  // A full disk is our fault; anything else is a malformed form.
  if (failure instanceof Error && 'syscall' in failure) throw failure;
  if (failure || !request.file) throw noPhoto();
  const { path } = request.file;
  try {
    return await use(path);
  } finally {
    await rm(path, { force: true });
  }
}

/** Deletes the temporary files that a killed process left behind. */
export async function cleanUpUploads(): Promise<void> {
  const names = (await readdir(tmpdir())).filter((name) => name.startsWith(FILE_PREFIX));
  // One may end meanwhile, or belong to another user of the machine.
  await Promise.allSettled(
    names.map(async (name) => {
      const path = join(tmpdir(), name);
      if (Date.now() - (await stat(path)).mtimeMs > ABANDONED_AFTER_MS) await rm(path);
    }),
  );
}
