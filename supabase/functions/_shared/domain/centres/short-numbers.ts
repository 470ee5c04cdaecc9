export const LIBPHONENUMBER =
  'https://github.com/google/libphonenumber/blob/f7e3e88c92b905c8d6edb81f336dbe25edc05b52/resources/ShortNumberMetadata.xml';

/** Each country's general emergency or police number, all from libphonenumber. */
export const GENERAL_NUMBERS: Record<string, string | undefined> = {
  AR: '911',
  AU: '000',
  BR: '190',
  CA: '911',
  CL: '133',
  CO: '123',
  CV: '132',
  EC: '911',
  ES: '112',
  FR: '112',
  GB: '999',
  GR: '112',
  GU: '911',
  IE: '112',
  IT: '112',
  MQ: '112',
  MX: '911',
  NZ: '111',
  PE: '105',
  PR: '911',
  PT: '112',
  US: '911',
  UY: '911',
  ZA: '112',
};

/** The number that each country gives for emergencies at sea. */
export const MARITIME_NUMBERS: Record<string, [number: string, source: string] | undefined> = {
  AR: [
    '106',
    'http://www.laprensafederal.com.ar/difunden-recomendaciones-para-navegantes-durante-el-verano/',
  ],
  AU: ['000', 'https://www.marinerescuensw.com.au/boating-safety/marine-radios/get-help-fast/'],
  BR: [
    '185',
    'https://www.agencia.marinha.mil.br/index.php/cuidando-da-nossa-gente/marinha-resgata-tripulantes-de-canoa-havaiana-no-litoral-de-macae',
  ],
  CA: ['911', 'https://sailingplan.ca/emergency-contacts/'],
  CL: [
    '137',
    'https://www.armada.cl/noticias-navales/autoridad-maritima-de-constitucion-y-sernapesca-del-maule-entregaron',
  ],
  CO: [
    '146',
    'https://cgfm.mil.co/es/multimedia/noticias/rescatados-24-pasajeros-de-una-embarcacion-en-emergencia',
  ],
  EC: [
    '911',
    'https://www.eltelegrafo.com.ec/noticias/judicial/12/armada-rescato-una-embarcacion-que-estaba-a-la-deriva-con-dos-tripulantes',
  ],
  ES: [
    '900202202',
    'https://www.mitma.gob.es/marina-mercante/nautica-de-recreo/salvamento-y-seguridad-maritima/activacion-de-los-medios-de-salvamento',
  ],
  FR: [
    '196',
    'https://www.guyane.developpement-durable.gouv.fr/temoin-ou-victime-d-un-probleme-en-mer-appelez-le-a3527.html',
  ],
  GB: ['999', 'https://thanetrnlicommunitysafety.org.uk/tag/military-ordnance/'],
  GU: ['911', 'https://www.navcen.uscg.gov/sarsat-contact-us'],
  IE: ['112', 'https://www.emergencyplanning.ie/en/accidents-sea'],
  IT: ['1530', 'https://davidegaeta.com/post/numero-blu-1530'],
  MQ: [
    '196',
    'https://www.guyane.developpement-durable.gouv.fr/temoin-ou-victime-d-un-probleme-en-mer-appelez-le-a3527.html',
  ],
  MX: [
    '8006274621',
    'https://www.lajornadamaya.mx/quintana-roo/241147/marina-rescata-a-38-personas-en-aguas-del-estado-de-quintana-roo',
  ],
  NZ: ['111', 'http://nzsar.cwp.govt.nz/about-us-2/contact-us'],
  PR: ['911', 'https://www.navcen.uscg.gov/sarsat-contact-us'],
  PT: [
    '112',
    'https://github.com/404notfood/mariwaze/blob/a0e96d47e86113db462dc455ca77201dd65583c2/database/seeders/MaritimeSafetySeeder.php',
  ],
  US: ['911', 'https://www.navcen.uscg.gov/sarsat-contact-us'],
  UY: [
    '106',
    'https://www.radiomontecarlo.com.uy/es/2019/11/23/nacionales/tras-el-ahogamiento-de-dos-personas-la-armada-insta-a-extremar-las-precauciones',
  ],
  ZA: ['112', 'https://www.jbaynews.com/2021-09-02/nsri-urges-caution-due-to-spring-conditions'],
};
