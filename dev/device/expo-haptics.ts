export const ImpactFeedbackStyle = { Heavy: 'heavy' };
export const NotificationFeedbackType = { Success: 'success' };

export const fakeHaptics = {
  felt: [] as string[],
  reset(): void {
    fakeHaptics.felt = [];
  },
};

export async function impactAsync(style: string): Promise<void> {
  fakeHaptics.felt.push(style);
}

export const notificationAsync = impactAsync;
