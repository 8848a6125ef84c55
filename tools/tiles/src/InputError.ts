/** An invalid argument or input file. The command prints its message without a stack trace. */
export class InputError extends Error {}

export function createReadError(path: string, format: string, cause: unknown): InputError {
  const reason = cause instanceof Error ? cause.message : String(cause);
  return new InputError(`Cannot read "${path}" as ${format}: ${reason}`, { cause });
}
