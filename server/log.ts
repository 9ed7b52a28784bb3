/** Callers pass only fixed words and numbers: never an address, a token, a body, a URL or a coordinate. */
export type Log = (event: string, facts?: Record<string, string | number | undefined>) => void;

export const logTo =
  (write: (line: string) => void): Log =>
  (event, facts) =>
    write(`${JSON.stringify({ time: new Date().toISOString(), event, ...facts })}\n`);

export const standardLog: Log = logTo((line) => process.stdout.write(line));

export const codeOf = (error: unknown): string | undefined =>
  error instanceof Error && "code" in error && typeof error.code === "string" ? error.code : undefined;

/** An error without its message, in which databases and mail servers quote the values that they were given. */
export const factsOf = (error: unknown): Record<string, string | undefined> => {
  if (!(error instanceof Error)) return { error: typeof error };
  if (error.cause instanceof Error) return factsOf(error.cause);
  const frames = error.stack?.replace(error.message, "").match(/^ {4}at .*$/gm) ?? [];
  return { error: error.constructor.name, code: codeOf(error), stack: frames.map((frame) => frame.trim()).join(" | ") };
};
