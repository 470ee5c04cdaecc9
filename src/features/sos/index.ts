export { SosButton } from './components/SosButton';
export { useOwnBanners } from './hooks/useOwnBanners';
export { useSosWatch } from './hooks/useSosWatch';
export { MaydayScreen } from './screens/MaydayScreen';
export { ReportDangerScreen } from './screens/ReportDangerScreen';
export { ReportScreen } from './screens/ReportScreen';
export { SosScreen } from './screens/SosScreen';
export { TestSosScreen } from './screens/TestSosScreen';
export { sos, startSos } from './service';
