export { LapsedNotice } from './components/LapsedNotice';
export { CodeScreen } from './screens/CodeScreen';
export { ResetPasswordScreen } from './screens/ResetPasswordScreen';
export { SignInAgainScreen } from './screens/SignInAgainScreen';
export { SignInScreen } from './screens/SignInScreen';
export { SignUpScreen } from './screens/SignUpScreen';
