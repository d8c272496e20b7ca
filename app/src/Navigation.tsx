import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useWatchEntitlement } from './hooks/billing/useEntitlement';
import { useKeepDirectoryCurrent } from './hooks/directory/useDirectorySync';
import { usePhotoRecovery } from './hooks/photos/usePhotoRecovery';
import { usePrefetchWeather } from './hooks/weather/usePrefetchWeather';
import { LibrariesScreen } from './screens/About/LibrariesScreen';
import { LicenceScreen } from './screens/About/LicenceScreen';
import { PrivacyScreen } from './screens/About/PrivacyScreen';
import { SourcesScreen } from './screens/About/SourcesScreen';
import { BoltEntryScreen } from './screens/BoltEntry/BoltEntryScreen';
import { BoltsScreen } from './screens/Bolts/BoltsScreen';
import { EmergencyScreen } from './screens/Emergency/EmergencyScreen';
import { EmergencyTurbineScreen } from './screens/Emergency/EmergencyTurbineScreen';
import { ScreenErrorBoundary } from './screens/Failure/ScreenErrorBoundary';
import { FarmPlanScreen } from './screens/FarmPlan/FarmPlanScreen';
import { FavoritesScreen } from './screens/Favorites/FavoritesScreen';
import { FindingScreen } from './screens/Finding/FindingScreen';
import { FinishScreen } from './screens/Finish/FinishScreen';
import { WithDirectory } from './screens/FirstLaunch/WithDirectory';
import { ForecastScreen } from './screens/Forecast/ForecastScreen';
import { ScreenFrame } from './screens/Frame/ScreenFrame';
import { TabBar } from './screens/Frame/TabBar';
import { HoursScreen } from './screens/Hours/HoursScreen';
import { JobScreen } from './screens/Job/JobScreen';
import { JobFindingsScreen } from './screens/JobFindings/JobFindingsScreen';
import { EditJobScreen } from './screens/JobForm/EditJobScreen';
import { NewJobScreen } from './screens/JobForm/NewJobScreen';
import { JobsScreen } from './screens/Jobs/JobsScreen';
import { LmraFormScreen } from './screens/LmraForm/LmraFormScreen';
import { LmraRecordScreen } from './screens/LmraRecord/LmraRecordScreen';
import { ManufacturersScreen } from './screens/Manufacturers/ManufacturersScreen';
import { MapScreen } from './screens/Map/MapScreen';
import { MoveJobsScreen } from './screens/MoveJobs/MoveJobsScreen';
import { NearbyScreen } from './screens/Nearby/NearbyScreen';
import { NotedSitesScreen } from './screens/NotedSites/NotedSitesScreen';
import { FindingWithoutJobScreen } from './screens/OpenFindings/FindingWithoutJobScreen';
import { OpenFindingsScreen } from './screens/OpenFindings/OpenFindingsScreen';
import { PartScreen } from './screens/Part/PartScreen';
import { PartsScreen } from './screens/Parts/PartsScreen';
import { PaywallScreen } from './screens/Paywall/PaywallScreen';
import { PhotoScreen } from './screens/Photo/PhotoScreen';
import { ReportScreen } from './screens/Report/ReportScreen';
import { RestoreScreen } from './screens/Restore/RestoreScreen';
import { SearchScreen } from './screens/Search/SearchScreen';
import { BackupScreen } from './screens/Settings/BackupScreen';
import { CompanyScreen } from './screens/Settings/CompanyScreen';
import { SettingsScreen } from './screens/Settings/SettingsScreen';
import { SharedPositionScreen } from './screens/SharedPosition/SharedPositionScreen';
import { SiteNotesScreen } from './screens/SiteNotes/SiteNotesScreen';
import { StrayFilesScreen } from './screens/StrayFiles/StrayFilesScreen';
import { TimeEntryScreen } from './screens/TimeEntry/TimeEntryScreen';
import { TimesScreen } from './screens/Times/TimesScreen';
import { ToolsScreen } from './screens/Tools/ToolsScreen';
import { TorqueScreen } from './screens/Torque/TorqueScreen';
import { TurbineScreen } from './screens/Turbine/TurbineScreen';
import { WrenchScreen } from './screens/Wrench/WrenchScreen';
import { useColors } from './theme/colors';
import type { StackParams, TabParams } from './types/navigation';

const Stack = createNativeStackNavigator<StackParams>();
const Tab = createBottomTabNavigator<TabParams>();

const RESTORE_STATE = { routes: [{ name: 'Tabs' }, { name: 'Settings' }, { name: 'Restore' }] };

export function Navigation({ opensRestore }: { opensRestore: boolean }): ReactElement {
  const { background } = useColors();

  return (
    <NavigationContainer
      initialState={opensRestore ? RESTORE_STATE : undefined}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="SharedPosition" component={SharedPositionScreen} />
        <Stack.Screen name="Turbine" component={TurbineScreen} />
        <Stack.Screen name="Forecast" component={ForecastScreen} />
        <Stack.Screen name="Nearby" component={NearbyScreen} />
        <Stack.Screen name="NotedSites" component={NotedSitesScreen} />
        <Stack.Screen name="Hours" component={HoursScreen} />
        <Stack.Screen name="OpenFindings" component={OpenFindingsScreen} />
        <Stack.Screen name="FindingWithoutJob" component={FindingWithoutJobScreen} />
        <Stack.Screen name="SiteNotes" component={SiteNotesScreen} />
        {/* On iOS a drag of the plan would count as the swipe that goes back. */}
        <Stack.Screen
          name="FarmPlan"
          component={FarmPlanScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen
          name="Emergency"
          component={EmergencyScreen}
          options={{ animation: 'none' }}
        />
        <Stack.Screen name="EmergencyTurbine" component={EmergencyTurbineScreen} />
        <Stack.Screen name="NewJob" component={NewJobScreen} />
        <Stack.Screen name="EditJob" component={EditJobScreen} />
        <Stack.Screen name="Job" component={JobScreen} />
        <Stack.Screen name="Times" component={TimesScreen} />
        <Stack.Screen name="TimeEntry" component={TimeEntryScreen} />
        <Stack.Screen name="Bolts" component={BoltsScreen} />
        <Stack.Screen name="BoltEntry" component={BoltEntryScreen} />
        <Stack.Screen name="JobFindings" component={JobFindingsScreen} />
        <Stack.Screen name="Finding" component={FindingScreen} />
        {/* From iOS 26, drawing to the right on these two would count as the swipe that goes back. */}
        <Stack.Screen name="Photo" component={PhotoScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Finish" component={FinishScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Parts" component={PartsScreen} />
        <Stack.Screen name="Part" component={PartScreen} />
        <Stack.Screen name="LmraForm" component={LmraFormScreen} />
        <Stack.Screen name="LmraRecord" component={LmraRecordScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Torque" component={TorqueScreen} />
        <Stack.Screen name="Wrench" component={WrenchScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Company" component={CompanyScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="StrayFiles" component={StrayFilesScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Sources" component={SourcesScreen} />
        <Stack.Screen name="Libraries" component={LibrariesScreen} />
        <Stack.Screen name="Licence" component={LicenceScreen} />
        <Stack.Group screenOptions={{ presentation: 'modal' }}>
          <Stack.Screen name="Manufacturers" component={ManufacturersScreen} />
          <Stack.Screen name="MoveJobs" component={MoveJobsScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <BackgroundWork />
    </NavigationContainer>
  );
}

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      // A tab that crashes must not take the tab bar with it.
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
    >
      <Tab.Group
        screenLayout={({ children }) => (
          <ScreenErrorBoundary>
            <WithDirectory>{children}</WithDirectory>
          </ScreenErrorBoundary>
        )}
      >
        <Tab.Screen name="Map" component={MapScreen} />
        <Tab.Screen name="Search" component={SearchScreen} />
      </Tab.Group>
      <Tab.Screen name="Favorites" component={FavoritesScreen} />
      <Tab.Screen name="Jobs" component={JobsScreen} />
      <Tab.Screen name="Tools" component={ToolsScreen} />
    </Tab.Navigator>
  );
}

/** These hooks run for as long as the app is open, whichever screen is shown. */
function BackgroundWork(): null {
  useKeepDirectoryCurrent();
  useWatchEntitlement();
  usePrefetchWeather();
  usePhotoRecovery();

  return null;
}
