import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { TestType } from '~/types/workout';

export type Routes = {
  Home: undefined;
  Sensors: undefined;
  Zones: undefined;
  ManualEntry: undefined;
  TestBriefing: { testType: TestType };
  Live: undefined;
  Review: { workoutId: string };
  History: undefined;
  Settings: undefined;
  UploadLink: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = NativeStackNavigationProp<Routes>;
