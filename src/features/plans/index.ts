export { PlanRow } from './components/PlanRow';
export { useSubscription } from './hooks/useSubscription';
export { PlansScreen } from './screens/PlansScreen';
export type { Billing, OpenBilling, Product } from './service/billing';
