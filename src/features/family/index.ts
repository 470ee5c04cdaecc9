export { useWatchBanners } from './hooks/useWatchBanners';
export { FamilyScreen } from './screens/FamilyScreen';
export { TrackScreen } from './screens/TrackScreen';
