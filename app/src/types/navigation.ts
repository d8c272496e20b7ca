import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Turbine } from '@turmlog/contract';

import type { PaidFeature } from './billing';
import type { FindingDetails } from './finding';
import type { Library } from './library';
import type { Bounds } from './map';
import type { WorkKind } from './plannedWork';
import type { Wrench } from './torque';

export type TabParams = {
  Map: undefined;
  Search: undefined;
  Favorites: undefined;
  Jobs: undefined;
  Tools: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Manufacturers: undefined;
  SharedPosition: { bounds: Bounds };
  Turbine: { turbineId: string };
  Forecast: { turbineId: string; work?: WorkKind };
  Nearby: { turbineId: string };
  SiteNotes: { turbineId: string; label: string };
  NotedSites: undefined;
  Hours: undefined;
  OpenFindings: { turbineId?: string };
  FindingWithoutJob: { turbineId: string; findingId: string };
  FarmPlan: { turbine: Turbine };
  Emergency: { turbine?: Turbine };
  EmergencyTurbine: undefined;
  NewJob: { turbineId?: string };
  EditJob: { jobId: string };
  Job: { jobId: string };
  Parts: { jobId: string };
  Part: { jobId: string; partId?: string };
  MoveJobs: { jobIds: string[] };
  Photo: { jobId: string; photoId: string };
  Times: { jobId: string };
  /** Without an `entryId` the form makes a new entry, which starts where `previousId` ended. */
  TimeEntry: { jobId: string; entryId?: string; previousId?: string };
  JobFindings: { jobId: string };
  /** Without a `findingId` the form makes a new finding, which starts with the photo and `prefill`. */
  Finding: {
    jobId: string;
    findingId?: string;
    /** A new finding gets this id, by which the caller can find it again. */
    newFindingId?: string;
    photoId?: string;
    prefill?: Partial<FindingDetails>;
  };
  LmraForm: { jobId: string };
  LmraRecord: { jobId: string; lmraId: string };
  Finish: { jobId: string };
  Report: { jobId: string; reportId: string };
  Bolts: { jobId: string };
  BoltEntry: { jobId: string; entryId?: string };
  Torque: undefined;
  Wrench: { wrench?: Wrench };
  Settings: undefined;
  Company: undefined;
  Backup: undefined;
  Restore: undefined;
  Privacy: undefined;
  StrayFiles: undefined;
  Sources: undefined;
  Libraries: undefined;
  Licence: { library: Library };
  Paywall: { feature?: PaidFeature };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Tabs'>
>;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- This is how React Navigation types useNavigation. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
