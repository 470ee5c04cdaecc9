export { LayersButton } from './components/LayersButton';
export { PointData } from './components/PointData';
export { SavedSeaRow } from './components/SavedSeaRow';
export { SeaPanel } from './components/SeaPanel';
export { useSeaLayers } from './hooks/useSeaLayers';
export { clearSavedSea } from './service/storage';
