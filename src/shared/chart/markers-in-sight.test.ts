import { markersInSight } from './markers-in-sight';

const markers = Object.entries({
  first: { lat: -17.1, lon: 179.9 },
  beside: { lat: -17.101, lon: 179.901 },
  across: { lat: -17.1, lon: -179.5 },
  north: { lat: -10, lon: 179.9 },
  east: { lat: -17.1, lon: -170 },
}).map(([id, position]) => ({ id, position }));

const shownAt = (zoom) =>
  markersInSight(markers, { north: -16, south: -18, west: 179, east: 181, zoom }).map(({ id }) => id);

test('the view reaches across 180°, and the first of two at one spot is drawn', () => {
  expect(shownAt(8)).toEqual(['first', 'across']);
});

test('zooming in uncovers the other', () => {
  expect(shownAt(15)).toEqual(['first', 'beside', 'across']);
});
