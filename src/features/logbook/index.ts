export { useLogbookWatch } from './hooks/useLogbookWatch';
export { LogbookScreen } from './screens/LogbookScreen';
export { LoggedAlertScreen } from './screens/LoggedAlertScreen';
export { LoggedTripScreen } from './screens/LoggedTripScreen';
