import { defineText } from '../define-text';

/** What the phone says while the app is not on the screen. */
export const pocket = defineText({
  en: {
    locating: { title: 'Vigiamar is using your position', body: 'It keeps working with the screen off.' },
    unsent: {
      title: 'SOS not sent yet',
      body: 'Open Vigiamar and leave it open so that it keeps trying. Call for help on VHF channel 16.',
    },
  },
  es: {
    locating: {
      title: 'Vigiamar está usando tu posición',
      body: 'Sigue funcionando con la pantalla apagada.',
    },
    unsent: {
      title: 'SOS aún sin enviar',
      body: 'Abre Vigiamar y déjala abierta para que siga intentándolo. Pide ayuda por el canal 16 de VHF.',
    },
  },
  pt: {
    locating: {
      title: 'A Vigiamar está a usar a sua posição',
      body: 'Continua a funcionar com o ecrã desligado.',
    },
    unsent: {
      title: 'SOS ainda não enviado',
      body: 'Abra a Vigiamar e deixe-a aberta para que continue a tentar. Peça socorro no canal 16 de VHF.',
    },
  },
});
