import type { Language } from './language.ts';
import type { TripNoticeKind } from './watch.ts';

/** A trip's news has the same title in the app, by push and by mail. */
export const TRIP_TITLES: Record<Language, Record<TripNoticeKind, (name: string) => string>> = {
  en: {
    trip_silent: (name) => `No signal from ${name}`,
    trip_recovered: (name) => `${name} has signal again`,
    trip_overdue: (name) => `${name} is overdue`,
    trip_extended: (name) => `${name} has extended the trip`,
    trip_ended: (name) => `${name} has ended the trip`,
  },
  es: {
    trip_silent: (name) => `Sin señal de ${name}`,
    trip_recovered: (name) => `${name} vuelve a tener señal`,
    trip_overdue: (name) => `${name} se retrasa`,
    trip_extended: (name) => `${name} ha ampliado la travesía`,
    trip_ended: (name) => `${name} ha terminado la travesía`,
  },
  pt: {
    trip_silent: (name) => `Sem sinal de ${name}`,
    trip_recovered: (name) => `${name} voltou a ter sinal`,
    trip_overdue: (name) => `O regresso de ${name} está atrasado`,
    trip_extended: (name) => `${name} adiou o regresso`,
    trip_ended: (name) => `${name} terminou a viagem`,
  },
};
