import { destination, type DestinationStream, type Logger, pino } from 'pino';

// Database and SMTP errors quote the values they choked on, so only an error's kind and place are logged.
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const lastLine = error.message.trim().split('\n').at(-1) ?? '';
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: lastLine.slice(0, 300).replace(/[^\s<>"'(]+@[^\s<>"')]+/g, '[address]'),
    stack: error.stack
      ?.split('\n')
      .filter((line) => /^\s+at /.test(line))
      .slice(0, 8)
      .map((line) => line.trim()),
  };
}

export function createLog(level: string, stream?: DestinationStream): Logger {
  return pino({ level, base: undefined, serializers: { err: describeError } }, stream);
}

/** For lines so many that a write for each would slow the server. They go out together, within a fifth of a second. */
export function createBatchedLog(level: string): Logger {
  const lines = destination({ sync: true, minLength: 2048, periodicFlush: 200 });
  process.once('exit', () => lines.flushSync());
  return createLog(level, lines);
}
