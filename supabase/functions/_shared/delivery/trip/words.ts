import type { Language } from '../../domain/language.ts';

const en = {
  sosOpen: 'Their SOS is still open.',
  silent: (since: string): string =>
    `No position has arrived since ${since}. Lost coverage or a flat battery can cause this.`,
  recovered: 'Positions are arriving again.',
  overdue: (due: string): string =>
    `There is no word that the trip has ended. The expected return was ${due}.`,
  extended: (due: string): string => `The expected return is now ${due}.`,
  ended: (at: string): string => `The trip ended on ${at}.`,
  advice: 'Try to reach them. If you cannot and are worried, do not wait.',
  signUp: 'To see their position, create a Vigiamar account with this address.',
  started: 'Set sail',
  open: 'See the track',
};

export const TRIP_WORDS: Record<Language, typeof en> = {
  en,
  es: {
    sosOpen: 'Su SOS sigue abierto.',
    silent: (since) =>
      `No llega ninguna posición desde el ${since}. Puede deberse a falta de cobertura o de batería.`,
    recovered: 'Vuelven a llegar posiciones.',
    overdue: (due) => `No consta que la travesía haya terminado. El regreso estaba previsto para el ${due}.`,
    extended: (due) => `Ahora el regreso está previsto para el ${due}.`,
    ended: (at) => `La travesía terminó el ${at}.`,
    advice: 'Intenta contactar. Si no lo consigues y te preocupa, no esperes.',
    signUp: 'Para ver su posición, crea una cuenta de Vigiamar con esta dirección.',
    started: 'Salida',
    open: 'Ver el recorrido',
  },
  pt: {
    sosOpen: 'O SOS continua aberto.',
    silent: (since) =>
      `Não chega nenhuma posição desde ${since}. Pode dever-se a falta de rede ou de bateria.`,
    recovered: 'As posições voltaram a chegar.',
    overdue: (due) => `Não há registo do fim da viagem. O regresso estava previsto para ${due}.`,
    extended: (due) => `O regresso está agora previsto para ${due}.`,
    ended: (at) => `A viagem terminou a ${at}.`,
    advice: 'Tente entrar em contacto. Se não conseguir e houver motivo de preocupação, não espere.',
    signUp: 'Para ver a posição, crie uma conta Vigiamar com este endereço.',
    started: 'Partida',
    open: 'Ver o percurso',
  },
};
