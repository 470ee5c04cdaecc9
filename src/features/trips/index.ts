export { DefaultInterval } from './components/DefaultInterval';
export { TripControl } from './components/TripControl';
export { useOwnTrack } from './hooks/useOwnTrack';
export { useTripWatch } from './hooks/useTripWatch';
export { StartTripScreen } from './screens/StartTripScreen';
export { startTrips, trips } from './service';
