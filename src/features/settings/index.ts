export { useDeletionWatch } from './hooks/useDeletion';
export { AboutScreen } from './screens/AboutScreen';
export { DeleteAccountScreen } from './screens/DeleteAccountScreen';
export { OwnDetailsScreen } from './screens/OwnDetailsScreen';
export { SettingsScreen } from './screens/SettingsScreen';
