/** A page does no work until its screens mount, and the console must never open the database. */
export function registerBackgroundWork(): void {}
