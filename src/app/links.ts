import type { LinkingOptions } from '@react-navigation/native';

import type { Routes } from '@/shared/navigation/routes';

/** The paths that mail and pushes point to, which are also the web app's addresses. */
export const links: LinkingOptions<Routes> = {
  prefixes: ['vigiamar://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Launch: 'start',
      SignIn: 'sign-in',
      SignUp: 'sign-up',
      Code: 'code',
      ResetPassword: 'reset-password',
      SignInAgain: 'sign-in-again',
      Tabs: { screens: { Map: '', Family: 'family', Drifts: 'drifts', Logbook: 'logbook' } },
      Settings: 'settings',
      OwnDetails: 'profile',
      Contacts: 'contacts',
      StartTrip: 'start-trip',
      Plans: 'plans',
      About: 'about',
      DeleteAccount: 'delete-account',
      Sos: 'sos',
      Mayday: 'mayday',
      TestSos: 'test-sos',
      ReportDanger: 'report-danger',
      Report: 'report/:id',
      NewDrift: { path: 'new-drift', parse: { lat: Number, lon: Number } },
      Drift: 'drift/:id',
      LoggedTrip: 'logbook/trip/:id',
      LoggedAlert: 'logbook/alert/:id',
      NewWaypoint: { path: 'new-waypoint', parse: { lat: Number, lon: Number } },
      Waypoint: 'waypoint/:id',
      EditWaypoint: 'waypoint/:id/edit',
      Track: 'track/:id',
      IncomingAlert: 'alert/:id',
    },
  },
};
