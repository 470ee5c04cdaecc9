export { CallButton } from './components/CallButton';
export { CentreCard } from './components/CentreCard';
export { useCallAdvice } from './hooks/useCallAdvice';
export { useRescueCentres } from './hooks/useRescueCentres';
