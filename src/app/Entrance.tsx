export { PhoneNavigator as Entrance } from './PhoneNavigator';
