export { prepareConsole } from './prepare';
export { ConsoleScreen } from './screens/ConsoleScreen';
