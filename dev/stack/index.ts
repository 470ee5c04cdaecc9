export { buyPlan, changeSubscription, setStoreMode } from '../billing/remote';
export * from './accounts';
export * from './clients';
export { sql, withConnection } from './database';
export { BILLING_WEBHOOK_SECRET, PUSH_GATEWAY_SECRET, SWEEP_SECRET } from './function-settings';
export * from './people';
export * from './senders/remote';
export { localSupabase } from './state';
export { until } from './until';
