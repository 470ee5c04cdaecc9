import { defineText } from '../define-text';

export const chart = defineText({
  en: {
    label: 'Chart',
    credit: '© OpenStreetMap',
    noCoast: 'The coastline did not load. Trying again…',
    track: { label: 'Chart of the track', whole: 'Show the whole track', end: 'Go to the last position' },
    noKey: {
      title: 'No chart in this version',
      message:
        'It was built without a Maps key. SOS and positions still work. Ask your provider for an update.',
    },
  },
  es: {
    label: 'Carta',
    credit: '© OpenStreetMap',
    noCoast: 'No se ha cargado la costa. Reintentando…',
    track: { label: 'Carta del recorrido', whole: 'Ver todo el recorrido', end: 'Ir a la última posición' },
    noKey: {
      title: 'Esta versión no tiene carta',
      message:
        'Se creó sin clave de Maps. El SOS y las posiciones funcionan. Pide una actualización a tu proveedor.',
    },
  },
  pt: {
    label: 'Carta',
    credit: '© OpenStreetMap',
    noCoast: 'A linha de costa não carregou. A tentar de novo…',
    track: { label: 'Carta do percurso', whole: 'Ver todo o percurso', end: 'Ir para a última posição' },
    noKey: {
      title: 'Esta versão não tem carta',
      message:
        'Foi criada sem chave do Maps. O SOS e as posições funcionam. Peça uma atualização ao seu fornecedor.',
    },
  },
});
