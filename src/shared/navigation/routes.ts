import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Map: undefined;
  Family: undefined;
  Drifts: undefined;
  Logbook: undefined;
};

export type Routes = {
  Launch: undefined;
  SignIn: undefined;
  SignUp: undefined;
  Code: { email: string; purpose: 'sign_up' | 'sign_in' };
  ResetPassword: { email: string };
  SignInAgain: undefined;
  Settings: undefined;
  OwnDetails: undefined;
  Contacts: undefined;
  StartTrip: undefined;
  Plans: undefined;
  About: undefined;
  DeleteAccount: undefined;
  /** With the id of the alert that a push named. */
  Sos: { id?: string } | undefined;
  Mayday: undefined;
  TestSos: undefined;
  ReportDanger: undefined;
  Report: { id: string };
  /** `unasked` when it came up by itself. */
  IncomingAlert: { id: string; unasked?: boolean };
  /** Someone else's trip. */
  Track: { id: string };
  /** With its start point. */
  NewDrift: { lat: number; lon: number } | undefined;
  Drift: { id: string };
  LoggedTrip: { id: string };
  LoggedAlert: { id: string };
  NewWaypoint: { lat: number; lon: number } | undefined;
  Waypoint: { id: string };
  EditWaypoint: { id: string };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
