import type { DriftRun } from './drift.ts';
import type { Language } from './language.ts';

const en = {
  arrived: 'Drift from the rescue team',
  objects: { person: 'Person in water', raft: 'Life raft', boat: 'Small boat', debris: 'Debris' },
  outcomes: {
    complete: 'Ends at sea',
    ashore: 'Reaches the coast',
    no_data: 'Sea data runs out',
  },
  outcomeNotes: {
    complete: 'The line covers the whole period without reaching land.',
    ashore: 'Search the shore there, and the water too: the drift may go on past it.',
    no_data: 'The line stops early for lack of wind or current data. The drift goes on beyond it.',
  },
  captions: {
    person: 'An estimate. The person may be outside the shaded area.',
    raft: 'An estimate. The raft may be outside the shaded area.',
    boat: 'An estimate. The boat may be outside the shaded area.',
    debris: 'An estimate. The debris may be outside the shaded area.',
  },
  areaCutShort: 'Part of the search area ran out of data, so it may be larger.',
  fields: { current: 'Currents', wind: 'Wind' },
  demoWarning: 'Made with invented sea data. Do not use it for a real search.',
  start: 'Start',
  line: 'Drift line',
  area: 'Search area',
  imported: 'Imported',
  localTime: 'Local time',
  miles: 'NM',
};

const es: typeof en = {
  arrived: 'Deriva del equipo de rescate',
  objects: {
    person: 'Persona en el agua',
    raft: 'Balsa salvavidas',
    boat: 'Embarcación menor',
    debris: 'Restos',
  },
  outcomes: {
    complete: 'Termina en el mar',
    ashore: 'Llega a la costa',
    no_data: 'Se acaban los datos del mar',
  },
  outcomeNotes: {
    complete: 'La línea cubre todo el periodo sin llegar a tierra.',
    ashore: 'Busca en esa costa y también en el agua: la deriva puede pasar de largo.',
    no_data: 'La línea se corta por falta de datos de viento o corriente. La deriva continúa más allá.',
  },
  captions: {
    person: 'Es una estimación. La persona puede estar fuera de la zona sombreada.',
    raft: 'Es una estimación. La balsa puede estar fuera de la zona sombreada.',
    boat: 'Es una estimación. La embarcación puede estar fuera de la zona sombreada.',
    debris: 'Es una estimación. Los restos pueden estar fuera de la zona sombreada.',
  },
  areaCutShort: 'Faltan datos en parte de la zona de búsqueda, así que puede ser mayor.',
  fields: { current: 'Corrientes', wind: 'Viento' },
  demoWarning: 'Calculada con datos del mar inventados. No la uses en una búsqueda real.',
  start: 'Inicio',
  line: 'Línea de deriva',
  area: 'Zona de búsqueda',
  imported: 'Importación',
  localTime: 'Hora local',
  miles: 'MN',
};

const pt: typeof en = {
  arrived: 'Deriva da equipa de salvamento',
  objects: {
    person: 'Pessoa na água',
    raft: 'Jangada salva-vidas',
    boat: 'Pequena embarcação',
    debris: 'Destroços',
  },
  outcomes: {
    complete: 'Termina no mar',
    ashore: 'Chega à costa',
    no_data: 'Acabam os dados do mar',
  },
  outcomeNotes: {
    complete: 'A linha cobre todo o período sem chegar a terra.',
    ashore: 'Procure nessa costa e também na água: a deriva pode passar ao largo.',
    no_data: 'A linha termina por falta de dados de vento ou corrente. A deriva continua para lá dela.',
  },
  captions: {
    person: 'É uma estimativa. A pessoa pode estar fora da área sombreada.',
    raft: 'É uma estimativa. A jangada pode estar fora da área sombreada.',
    boat: 'É uma estimativa. A embarcação pode estar fora da área sombreada.',
    debris: 'É uma estimativa. Os destroços podem estar fora da área sombreada.',
  },
  areaCutShort: 'Faltam dados em parte da área de busca, pelo que pode ser maior.',
  fields: { current: 'Correntes', wind: 'Vento' },
  demoWarning: 'Calculada com dados do mar inventados. Não a use numa busca real.',
  start: 'Início',
  line: 'Linha de deriva',
  area: 'Área de busca',
  imported: 'Importação',
  localTime: 'Hora local',
  miles: 'MN',
};

/** What the screens, the email, the picture and the KMZ all say of a drift. */
export const DRIFT_WORDS: Record<Language, typeof en> = { en, es, pt };
export const DEMO_MARK = 'DEMO';

/** `Person in water · 24 h` */
export function driftTitle(drift: Pick<DriftRun, 'object_type' | 'hours'>, language: Language): string {
  return `${DRIFT_WORDS[language].objects[drift.object_type]} · ${drift.hours} h`;
}

/** The same for large type, where it may wrap: the `h` stays with its number. */
export function driftHeading(drift: DriftRun, language: Language): string {
  return driftTitle(drift, language).replace(/ h$/, '\u00a0h');
}

/** What must be said wherever the search area shows. */
export function areaCaption(
  drift: Pick<DriftRun, 'object_type' | 'area_cut_short'>,
  language: Language,
): string {
  const { captions, areaCutShort } = DRIFT_WORDS[language];
  return captions[drift.object_type] + (drift.area_cut_short ? ` ${areaCutShort}` : '');
}

/** `DEMO-drift-20270107T0542Z-3f2a.kmz` */
export function driftFileName(drift: Pick<DriftRun, 'id' | 'start_at' | 'demo'>, extension: string): string {
  const start = new Date(drift.start_at).toISOString().slice(0, 16).replace(/[-:]/g, '');
  return `${drift.demo ? `${DEMO_MARK}-` : ''}drift-${start}Z-${drift.id.slice(0, 4)}.${extension}`;
}
