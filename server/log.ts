export type Log = (event: string, details?: Record<string, string | number>) => void;

export const logToConsole: Log = (event, details) => {
  console.log(JSON.stringify({ time: new Date(), event, ...details }));
};

/** An error's message can quote what was sent, so only its code or its class is logged. */
export function causeOf(error: unknown): string {
  if (!(error instanceof Error)) return 'unknown';
  return 'code' in error ? String(error.code) : error.name;
}
