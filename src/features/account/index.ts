export { useEntitlement } from './hooks/useEntitlement';
export { PROFILE_QUERY, useProfile } from './hooks/useProfile';
export { useProfileChange } from './hooks/useProfileChange';
export { useProfileSync } from './hooks/useProfileSync';
export { useServerProfile } from './hooks/useServerProfile';
export { pickLanguage, takePickedLanguage } from './service/picked-language';
export { sendProfileChanges } from './service/profile';
export { queueDisclaimerAcceptance } from './service/profile-queue';
