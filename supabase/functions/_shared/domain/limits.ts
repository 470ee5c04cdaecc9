/** The limits that hold on every plan. The database enforces them, and the app mirrors them. */
export const LIMITS = {
  contacts: 10,
  invitationsPerDay: 20,
  testsPerHour: 10,
  reportsPerHour: 20,
  /** Past this many, an SOS is still stored and shown, but vessels and pending contacts are not told. */
  broadcastSosPerHour: 10,
  fixesPerRequest: 500,
  requestBytes: 256_000,
  nameCharacters: 60,
  noteCharacters: 280,
  aboard: 999,
} as const;

export const NEARBY_RANGE_NM = 20;
