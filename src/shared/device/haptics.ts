import * as Haptics from 'expo-haptics';

import { warn } from '@/shared/warn';

const failed = warn('Could not vibrate');

export const haptics = {
  /** One second of a countdown or a hold. */
  tick: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy).catch(failed),
  done: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(failed),
};
