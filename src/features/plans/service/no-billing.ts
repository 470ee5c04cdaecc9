import type { OpenBilling } from './billing';

/** `@billing-adapter` is this module, unless the build's BILLING_ADAPTER names another. */
export const openBilling: OpenBilling = () => null;
