import { SignInAgainScreen } from '@/features/auth';
import { ContactsScreen } from '@/features/contacts';
import { DriftScreen, NewDriftScreen } from '@/features/drift';
import { TrackScreen } from '@/features/family';
import { IncomingAlertScreen } from '@/features/inbox';
import { LoggedAlertScreen, LoggedTripScreen } from '@/features/logbook';
import { PlansScreen } from '@/features/plans';
import { AboutScreen, DeleteAccountScreen, OwnDetailsScreen, SettingsScreen } from '@/features/settings';
import { MaydayScreen, ReportDangerScreen, ReportScreen, SosScreen, TestSosScreen } from '@/features/sos';
import { StartTripScreen } from '@/features/trips';
import { EditWaypointScreen, NewWaypointScreen, WaypointScreen } from '@/features/waypoints';

import { Home } from './Home';
import { Stack } from './stack';

/** Everything that a signed-in user can reach. */
export const phoneScreens = (
  <>
    <Stack.Screen name="Tabs" component={Home} />
    <Stack.Screen name="Sos" component={SosScreen} options={{ animation: 'none' }} />
    <Stack.Screen name="Mayday" component={MaydayScreen} />
    <Stack.Screen name="TestSos" component={TestSosScreen} />
    <Stack.Screen name="ReportDanger" component={ReportDangerScreen} />
    <Stack.Screen name="Report" component={ReportScreen} />
    <Stack.Screen name="IncomingAlert" component={IncomingAlertScreen} />
    <Stack.Screen name="Track" component={TrackScreen} />
    <Stack.Screen name="StartTrip" component={StartTripScreen} />
    <Stack.Screen name="NewDrift" component={NewDriftScreen} />
    <Stack.Screen name="Drift" component={DriftScreen} />
    <Stack.Screen name="LoggedTrip" component={LoggedTripScreen} />
    <Stack.Screen name="LoggedAlert" component={LoggedAlertScreen} />
    <Stack.Screen name="NewWaypoint" component={NewWaypointScreen} />
    <Stack.Screen name="Waypoint" component={WaypointScreen} />
    <Stack.Screen name="EditWaypoint" component={EditWaypointScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="OwnDetails" component={OwnDetailsScreen} />
    <Stack.Screen name="Contacts" component={ContactsScreen} />
    <Stack.Screen name="Plans" component={PlansScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="SignInAgain" component={SignInAgainScreen} />
  </>
);
