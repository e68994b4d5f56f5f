import type * as z from 'zod';

/** Error codes, each with its status and whatever the error carries beside its message. */
export type Refusals = Record<string, number | { status: number; details: z.ZodObject }>;

export interface Endpoint {
  summary: string;
  /** Needs no token. */
  public?: true;
  /** Without this, each `:name` in the path is an id. */
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The multipart field that carries a file. */
  upload?: string;
  /** Leaves the bytes as sent in `request.body`. */
  rawBody?: true;
  /** By status: the schema of a JSON body, the media type of a file, or null for no body. */
  replies: Record<number, z.ZodType | string | null>;
  /** Beside the general ones. */
  refusals?: Refusals;
}

export type Endpoints = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Endpoint>;
