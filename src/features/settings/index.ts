export { OwnDetailsScreen } from './screens/OwnDetailsScreen';
export { SettingsScreen } from './screens/SettingsScreen';
