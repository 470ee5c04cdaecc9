import { distanceMetres, type LatLon, wrapLongitude } from './geo.ts';
import { DISTRESS_CHANNEL, type Region, type RescueCentre } from './rescue-centre.ts';

/** Mobile phones everywhere treat it as an emergency call. */
const WORLDWIDE_NUMBER = '112';

export interface CallAdvice {
  /** What the call button dials. */
  number: string;
  kind: 'maritime' | 'centre' | 'general';
  centre: RescueCentre | null;
  /** False where the centre is merely the nearest. */
  inRegion: boolean;
  /** The general emergency number, where that is not already `number`. */
  generalNumber: string | null;
  /** Channel 16, followed by the centre's own channel if it has another. */
  vhfChannel: string;
}

export function regionHolds(region: Region, position: LatLon): boolean {
  const x = wrapLongitude(position.lon);
  const y = position.lat;
  return region.some((polygon) => {
    let inside = false;
    for (const ring of polygon) {
      for (let at = 1; at < ring.length; at++) {
        const [x0, y0] = ring[at - 1];
        const [x1, y1] = ring[at];
        if (y0 > y !== y1 > y && x < x0 + ((y - y0) * (x1 - x0)) / (y1 - y0)) inside = !inside;
      }
    }
    return inside;
  });
}

function nearest(centres: RescueCentre[], position: LatLon): RescueCentre | null {
  return centres.sort((a, b) => distanceMetres(position, a) - distanceMetres(position, b))[0] ?? null;
}

function advise(centre: RescueCentre | null, inRegion: boolean): CallAdvice {
  // A short number means something else abroad: 106 is sea rescue in Argentina and the ambulance in Peru.
  const local = inRegion ? centre : null;
  const general = local ? local.general_number : WORLDWIDE_NUMBER;
  const number = local?.emergency_number ?? centre?.phone ?? general ?? WORLDWIDE_NUMBER;
  return {
    number,
    kind: local?.emergency_number ? 'maritime' : centre?.phone ? 'centre' : 'general',
    centre,
    inRegion,
    generalNumber: general === number ? null : general,
    vhfChannel: [...new Set([DISTRESS_CHANNEL, centre?.vhf_channel ?? DISTRESS_CHANNEL])].join(' / '),
  };
}

export function whomToCall(centres: readonly RescueCentre[], position: LatLon | null): CallAdvice {
  if (!position) return advise(null, false);
  const covering = centres.filter(({ region }) => regionHolds(region, position));
  if (covering.length > 0) return advise(nearest(covering, position), true);
  const international = centres.filter(({ phone }) => phone !== null);
  return advise(nearest(international, position), false);
}

/** For someone who calls about a distress elsewhere, where the short numbers may not be theirs. */
export function fromAfar(there: CallAdvice, here: CallAdvice): CallAdvice {
  if (here.inRegion && here.centre?.country === there.centre?.country) return there;
  if (there.centre?.phone) return advise(there.centre, false);
  return here.inRegion ? here : there;
}

/** Country codes have one digit for +1 and +7, two for those listed here, and otherwise three. */
const COUNTRY_CODE = /^\+(?:[17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;

/** `+34 917 559 132`: in threes for reading aloud, with no digit left alone at the end. */
export function formatPhone(number: string): string {
  const code = COUNTRY_CODE.exec(number)?.[0] ?? '';
  return `${code} ${number.slice(code.length).replace(/\d{3}(?=\d{2})/g, '$& ')}`.trim();
}
