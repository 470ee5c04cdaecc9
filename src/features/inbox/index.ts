export { PushWarning } from './components/PushWarning';
export { useInbox } from './hooks/useInbox';
export { useInboxWatch } from './hooks/useInboxWatch';
export { useIncomingBanners } from './hooks/useIncomingBanners';
export { usePushProblem } from './hooks/usePushProblem';
export { IncomingAlertScreen } from './screens/IncomingAlertScreen';
export { markNoticeOpened } from './service/inbox';
export { forgetThisPhone } from './service/push-registration';
