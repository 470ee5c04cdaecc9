export { DeskBar } from './components/DeskBar';
export { prepareConsole } from './prepare';
export { ConsoleScreen } from './screens/ConsoleScreen';
