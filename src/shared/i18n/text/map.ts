import { defineText } from '../define-text';

export const map = defineText({
  en: {
    chart: 'Chart with your position',
    centre: 'Centre on my position',
    noLocation: { title: 'Location is off', message: 'An SOS would go with no position.' },
    approximate: { title: 'Turn on precise location', message: 'An SOS could be miles off.' },
    noContacts: { title: 'Add an emergency contact', message: 'No family would be told of your SOS.' },
  },
  es: {
    chart: 'Carta con tu posición',
    centre: 'Centrar en mi posición',
    noLocation: { title: 'Ubicación desactivada', message: 'Un SOS saldría sin posición.' },
    approximate: { title: 'Activa la ubicación exacta', message: 'Un SOS podría desviarse millas.' },
    noContacts: { title: 'Añade un contacto de emergencia', message: 'Ningún familiar recibiría tu SOS.' },
  },
  pt: {
    chart: 'Carta com a sua posição',
    centre: 'Centrar na minha posição',
    noLocation: { title: 'Localização desligada', message: 'Um SOS seguiria sem posição.' },
    approximate: { title: 'Ative a localização exata', message: 'Um SOS poderia errar por milhas.' },
    noContacts: {
      title: 'Adicione um contacto de emergência',
      message: 'Nenhum familiar receberia o seu SOS.',
    },
  },
});
