import { CodeScreen, ResetPasswordScreen, SignInScreen, SignUpScreen } from '@/features/auth';

import { Stack } from './stack';

/** The way in, for the phone app and the console alike. */
export const authScreens = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="Code" component={CodeScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </>
);
