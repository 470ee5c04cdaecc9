import { defineText } from '../define-text';

export const alarm = defineText({
  en: {
    channels: { sos: 'SOS alerts', updates: 'Trips and updates' },
    siren: 'SOS siren',
    mute: 'Mute siren',
    unmute: 'Sound siren',
    holdHint: 'Asks you to confirm',
  },
  es: {
    channels: { sos: 'Alertas SOS', updates: 'Travesías y novedades' },
    siren: 'Sirena SOS',
    mute: 'Silenciar sirena',
    unmute: 'Activar sirena',
    holdHint: 'Te pide confirmación',
  },
  pt: {
    channels: { sos: 'Alertas SOS', updates: 'Viagens e novidades' },
    siren: 'Sirene SOS',
    mute: 'Silenciar sirene',
    unmute: 'Ligar sirene',
    holdHint: 'Pede confirmação',
  },
});
