import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';

export type BuilderRoutes = {
  Period: undefined;
  Entries: undefined;
  /** Omit `index` to add an entry. */
  Entry: {index?: number};
};

export const useBuilderNavigation = () => useNavigation<NativeStackNavigationProp<BuilderRoutes>>();
