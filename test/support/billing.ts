export const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString();

export const billingEvent = ({ id }, changes = {}) => ({
  provider_ref: `test-${id}`,
  user_id: id,
  product: 'pro_m',
  status: 'active',
  period_end: inDays(30),
  occurred_at: inDays(0),
  ...changes,
});
