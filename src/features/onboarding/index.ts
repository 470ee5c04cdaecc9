export { useOnboarding } from './hooks/useOnboarding';
export { WelcomeScreen } from './screens/WelcomeScreen';
