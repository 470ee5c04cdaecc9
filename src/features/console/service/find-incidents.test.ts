import { findIncidents } from './find-incidents';

const incidents = [
  { id: 'sos', vessel_name: 'Niña d’Ouro 2', mariner: { name: 'Patrón', phone: '+34600112233' } },
  { id: 'report', note: 'Red jacket', mariner: null, acknowledgement: { operator_name: 'Night watch' } },
];

test.each([
  ['  ', ['sos', 'report']],
  ['NINA', ['sos']],
  ["d'ouro patron", ['sos']],
  ['600 11 22 33', ['sos']],
  ['0034 (600) 112-233', ['sos']],
  ['33 22', []],
  ['jacket', ['report']],
  ['night', ['report']],
  ['night niña', []],
  ['undefined', []],
])('"%s" finds %j', (typed, ids) => {
  expect(findIncidents(incidents, typed).map(({ id }) => id)).toEqual(ids);
});
