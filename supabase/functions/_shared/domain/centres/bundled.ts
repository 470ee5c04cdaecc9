import { type Directory, DISTRESS_CHANNEL, type RescueCentre } from '../rescue-centre.ts';
import { REGIONS } from './regions.ts';
import { GENERAL_NUMBERS, LIBPHONENUMBER, MARITIME_NUMBERS } from './short-numbers.ts';

/** Where the direct lines were published. The warnings are copies of the US NGA's navigational warnings. */
const SOURCES = {
  azoresPress: 'https://acores24horas.pt/marinha-pede-atencao-redobrada-a-pescadores-e-barcos-de-recreio',
  cruisingNotes:
    'https://github.com/Ghitabbino/portolano/blob/04d0370255e3defca0b7c3fa62810f5a1d17b895/AGENTI_HANDOFF.md',
  faaManual: 'http://faraim.org/faa/aim/469/aim-469.html',
  navareaV:
    'https://github.com/Vapoapp/NAVAREA-V/blob/75d49c2eca80cdf6c8fb651c0ca4563994c87a64/static/navarea.json',
  passagePlanner:
    'https://github.com/shanestratton/thalassa-marine-weather/blob/d23111572f7e6407ae2347537d8631a176125976/components/passage/EmergencyPlan.tsx',
  sailingPlan: 'https://sailingplan.ca/emergency-contacts/',
  warnings2017:
    'https://github.com/DocSynaptogenesis/MaritimeSafetyInfoR/blob/263d5c12eaee9cc1e003b63666a2cb6fd595d8cf/data/total_df.rda',
  warnings2018:
    'https://github.com/DocSynaptogenesis/MaritimeSafetyInfoR/blob/8ff911f040cb8d8915bed9dc26026123413c4dcc/scrape2018.RDS',
  warnings2023:
    'https://github.com/ngageoint/marlin-ios/blob/0e290c10c6958248dbe9058035ec05e3f51615c6/Marlin/MarlinTests/Mocks/Data/navwarnings.json',
  warnings2024:
    'https://github.com/armscontrolwonk/navwarn-archive/blob/141e31da4beb75ea345c3d6d3c8226a2403474b9/archive/nga/hydrolant-2024.jsonl',
};

type Entry = [
  name: string,
  lat: number,
  lon: number,
  region: keyof typeof REGIONS,
  phone?: string,
  source?: keyof typeof SOURCES,
];

/** An id starts with its country's code. */
const ENTRIES: Record<string, Entry> = {
  'ar-puerto-belgrano': [
    'MRCC Puerto Belgrano',
    -38.88,
    -62.07,
    'argentina',
    '+542932487150',
    'warnings2018',
  ],
  'au-australia': ['JRCC Australia', -35.28, 149.13, 'australia', '+61262306811', 'warnings2018'],
  'br-norte': ['SALVAMAR Norte', -1.46, -48.5, 'brazilNorth', '+559132164030', 'navareaV'],
  'br-salvamar': ['SALVAMAR Brasil', -22.91, -43.18, 'brazil'],
  'br-sul': ['SALVAMAR Sul', -32.03, -52.1, 'brazilSouth', '+555332336130', 'warnings2023'],
  'ca-halifax': ['JRCC Halifax', 44.65, -63.57, 'canada', '+19024278200', 'warnings2018'],
  'ca-trenton': ['JRCC Trenton', 44.18, -77.57, 'canada', '+16139653870', 'warnings2018'],
  'ca-victoria': ['JRCC Victoria', 48.44, -123.35, 'canada', '+12504138933', 'sailingPlan'],
  'cl-chile': ['MRCC Chile', -33.04, -71.63, 'chile'],
  'co-guardacostas': ['Guardacostas de Colombia', 10.4, -75.51, 'colombia'],
  'cv-cabo-verde': ['JRCC Cabo Verde', 16.89, -24.98, 'caboVerde', '+2382325555', 'cruisingNotes'],
  'ec-guardacostas': ['Guardacostas del Ecuador', -2.2, -79.89, 'ecuador'],
  'es-las-palmas': ['MRCC Las Palmas', 28.1, -15.41, 'canaries', '+34928467757', 'warnings2018'],
  'es-madrid': ['MRCC Madrid', 40.42, -3.7, 'spain', '+34917559132', 'warnings2018'],
  'es-tenerife': ['MRCC Tenerife', 28.47, -16.25, 'canaries', '+34922597551', 'warnings2018'],
  'fr-etel': ['CROSS Étel', 47.66, -3.2, 'france', '+33297553535', 'warnings2018'],
  'fr-gris-nez': ['CROSS Gris-Nez', 50.89, 1.66, 'france', '+33321872187', 'warnings2018'],
  'fr-la-garde': ['CROSS La Garde', 43.12, 6.01, 'france', '+33494611616', 'warnings2023'],
  'gb-uk': ['HM Coastguard', 50.85, -1.18, 'britain', '+443443820025', 'warnings2024'],
  'gr-piraeus': ['JRCC Piraeus', 37.94, 23.65, 'greece', '+302104112500', 'warnings2018'],
  'gu-guam': ['RCC Guam', 13.48, 144.75, 'marianas', '+16713554824', 'warnings2023'],
  'ie-dublin': ['MRCC Dublin', 53.33, -6.25, 'ireland'],
  'it-roma': ['IMRCC Roma', 41.89, 12.51, 'italy', '+390659084409', 'warnings2023'],
  'ma-rabat': ['MRCC Rabat', 34.01, -6.83, 'morocco', '+212537625877', 'warnings2018'],
  'mq-fort-de-france': [
    'MRCC Fort-de-France',
    14.6,
    -61.07,
    'antillesGuiana',
    '+596596709292',
    'warnings2023',
  ],
  'mx-semar': ['Secretaría de Marina', 19.43, -99.13, 'mexico'],
  'nz-rccnz': ['RCC New Zealand', -41.22, 174.92, 'newZealand', '+6445778030', 'passagePlanner'],
  'pe-guardacostas': ['Guardacostas del Perú (DICAPI)', -12.06, -77.12, 'peru'],
  'pf-tahiti': ['JRCC Tahiti', -17.54, -149.57, 'polynesia', '+68940541616', 'warnings2023'],
  'pr-san-juan': ['RSC San Juan', 18.47, -66.11, 'puertoRico', '+17872892042', 'faaManual'],
  'pt-delgada': ['MRCC Delgada', 37.74, -25.67, 'azores', '+351296281777', 'warnings2017'],
  'pt-funchal': ['MRSC Funchal', 32.67, -16.93, 'madeira', '+351291213112', 'azoresPress'],
  'pt-lisboa': ['MRCC Lisboa', 38.72, -9.13, 'portugal', '+351214401919', 'azoresPress'],
  'sn-dakar': ['MRCC Dakar', 14.69, -17.44, 'senegal', '+221338265001', 'warnings2018'],
  'us-alameda': ['RCC Alameda', 37.77, -122.26, 'unitedStates', '+15104373701', 'warnings2023'],
  'us-boston': ['RCC Boston', 42.36, -71.06, 'unitedStates', '+16172238555', 'faaManual'],
  'us-cleveland': ['RCC Cleveland', 41.5, -81.7, 'unitedStates', '+12169026117', 'faaManual'],
  'us-honolulu': ['JRCC Honolulu', 21.31, -157.86, 'hawaii', '+18085353333', 'warnings2023'],
  'us-juneau': ['JRCC Juneau', 58.3, -134.42, 'alaska', '+19074632000', 'faaManual'],
  'us-miami': ['RCC Miami', 25.77, -80.19, 'unitedStates', '+13054156800', 'faaManual'],
  'us-new-orleans': ['RCC New Orleans', 29.95, -90.08, 'unitedStates', '+15045896225', 'faaManual'],
  'us-norfolk': ['RCC Norfolk', 36.84, -76.3, 'unitedStates', '+17573986231', 'warnings2023'],
  'us-seattle': ['JRCC Seattle', 47.61, -122.33, 'unitedStates', '+12062207001', 'faaManual'],
  'uy-uruguay': ['MRCC Uruguay', -34.9, -56.19, 'uruguay', '+59829161389', 'warnings2017'],
  'za-cape-town': ['MRCC Cape Town', -33.93, 18.42, 'southAfrica', '+27219383300', 'warnings2023'],
};

export const BUNDLED_CENTRES = Object.entries(ENTRIES).map(([id, entry]): RescueCentre => {
  const [name, lat, lon, region, phone, source] = entry;
  const country = id.slice(0, 2).toUpperCase();
  return {
    id,
    name,
    country,
    lat,
    lon,
    phone: phone ?? null,
    phone_source: source ? SOURCES[source] : null,
    emergency_number: MARITIME_NUMBERS[country]?.[0] ?? null,
    emergency_number_source: MARITIME_NUMBERS[country]?.[1] ?? null,
    general_number: GENERAL_NUMBERS[country] ?? null,
    general_number_source: GENERAL_NUMBERS[country] ? LIBPHONENUMBER : null,
    vhf_channel: DISTRESS_CHANNEL,
    region: REGIONS[region],
  };
});

export function centresInForce({ centres }: Directory): RescueCentre[] {
  return centres.length > 0 ? centres : BUNDLED_CENTRES;
}
