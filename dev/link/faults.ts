export type LinkBehaviour =
  /** No signal: the connection fails at once. */
  | { mode: 'offline' }
  /** Wi-Fi with no internet: the request goes nowhere and is never answered, even after the link heals. */
  | { mode: 'hang' }
  /** A login page answers in the server's place. */
  | { mode: 'portal'; status: 200 | 302 | 403 }
  /** A gateway answers in the server's place. */
  | { mode: 'status'; status: number; body?: unknown }
  /** The server acts on the request. Then the connection drops, or stays silent for good. */
  | { mode: 'lose-reply' | 'hang-reply' }
  /** The server acts on the request, and the connection drops halfway through its reply. */
  | { mode: 'cut-reply' }
  /** The request reaches the server twice at once. */
  | { mode: 'duplicate' }
  /** The request reaches the server after a delay, even if its sender has given up and sent newer ones. */
  | { mode: 'late'; delayMs: number }
  /** Requests share a narrow link in each direction. */
  | { mode: 'slow'; bitsPerSecond: number; roundTripMs: number };

export type LinkFault = LinkBehaviour & {
  /** Strikes only requests whose "METHOD /path?query" matches. */
  only?: RegExp;
  /** Strikes this many requests, then ends by itself. */
  times?: number;
};

export const ALERT_REQUESTS = /^POST \/functions\/v1\/alerts/;
export const TOKEN_REFRESHES = /grant_type=refresh_token/;

export const SATELLITE_LINK = { mode: 'slow', bitsPerSecond: 2400, roundTripMs: 3000 } as const;
