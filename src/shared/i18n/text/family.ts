import { defineText } from '../define-text';

export const family = defineText({
  en: {
    trip: 'Trip',
    state: {
      none: 'No trip shared with you',
      atSea: 'At sea',
      silent: 'No signal since {{time}}',
      overdue: 'Overdue since {{time}}',
      ended: 'Trip ended: {{time}}',
      sos: 'SOS open',
    },
    positionAge: 'Position {{age}}',
    interval: 'Reports every {{duration}}',
    started: 'Set sail: {{time}}',
    due: 'Expected back: {{time}}',
    noReturnTime: 'No return time given',
    lasted: 'Lasted {{duration}}',
    loadingTrack: 'Loading the track…',
    updating: 'Checking for news. This is as of {{time}}.',
    openSos: 'Open the SOS',
    why: {
      silent: 'Lost coverage or a flat battery can cause this.',
      overdue: 'They may be running late, or have forgotten to end the trip.',
    },
    advice: 'If you cannot reach them and are worried, call for help.',
    empty: {
      title: 'Nobody to follow yet',
      message:
        'Ask whoever goes to sea to add {{email}} as an emergency contact. Their trips will show here.',
    },
    own: { title: 'Your emergency contacts', detail: 'Who can follow you at sea' },
    missing: {
      title: 'This trip is not available',
      message: 'It was shared with another account, or you are no longer this person’s contact.',
    },
  },
  es: {
    trip: 'Travesía',
    state: {
      none: 'Sin travesía compartida contigo',
      atSea: 'En la mar',
      silent: 'Sin señal desde: {{time}}',
      overdue: 'Debía volver: {{time}}',
      ended: 'Travesía terminada: {{time}}',
      sos: 'SOS abierto',
    },
    positionAge: 'Posición de {{age}}',
    interval: 'Informa cada {{duration}}',
    started: 'Salida: {{time}}',
    due: 'Regreso previsto: {{time}}',
    noReturnTime: 'Sin hora de regreso',
    lasted: 'Duró {{duration}}',
    loadingTrack: 'Cargando el recorrido…',
    updating: 'Buscando novedades. Última noticia: {{time}}.',
    openSos: 'Abrir el SOS',
    why: {
      silent: 'Puede deberse a falta de cobertura o de batería.',
      overdue: 'Puede que se retrase, o que haya olvidado terminar la travesía.',
    },
    advice: 'Si no consigues contactar y te preocupa, pide ayuda.',
    empty: {
      title: 'Aún no sigues a nadie',
      message:
        'Pide a quien sale a la mar que añada {{email}} como contacto de emergencia. Sus travesías aparecerán aquí.',
    },
    own: { title: 'Tus contactos de emergencia', detail: 'Quién puede seguirte en la mar' },
    missing: {
      title: 'Esta travesía no está disponible',
      message: 'Se compartió con otra cuenta, o ya no eres contacto de esta persona.',
    },
  },
  pt: {
    trip: 'Viagem',
    state: {
      none: 'Sem viagem partilhada consigo',
      atSea: 'No mar',
      silent: 'Sem sinal desde: {{time}}',
      overdue: 'Devia ter voltado: {{time}}',
      ended: 'Viagem terminada: {{time}}',
      sos: 'SOS aberto',
    },
    positionAge: 'Posição de {{age}}',
    interval: 'Envia a cada {{duration}}',
    started: 'Partida: {{time}}',
    due: 'Regresso previsto: {{time}}',
    noReturnTime: 'Sem hora de regresso',
    lasted: 'Durou {{duration}}',
    loadingTrack: 'A carregar o percurso…',
    updating: 'A procurar novidades. Última notícia: {{time}}.',
    openSos: 'Abrir o SOS',
    why: {
      silent: 'Pode dever-se a falta de rede ou de bateria.',
      overdue: 'Pode ser um atraso, ou ter-se esquecido de terminar a viagem.',
    },
    advice: 'Se não conseguir contactar e houver motivo de preocupação, peça ajuda.',
    empty: {
      title: 'Ainda não segue ninguém',
      message:
        'Peça a quem vai para o mar que adicione {{email}} como contacto de emergência. As viagens aparecem aqui.',
    },
    own: { title: 'Os seus contactos de emergência', detail: 'Quem pode seguir as suas viagens' },
    missing: {
      title: 'Esta viagem não está disponível',
      message: 'Foi partilhada com outra conta, ou já não é contacto desta pessoa.',
    },
  },
});
