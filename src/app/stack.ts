import { DefaultTheme, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { Routes } from '@/shared/navigation/routes';
import { palette } from '@/shared/theme';

export const Stack = createNativeStackNavigator<Routes>();

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: palette.navy, background: palette.white },
};
