import type {
  ParamListBase,
  PathConfig,
  RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** An area's screens, in the static configuration format of React Navigation. Any shell can mount them. */
export type ScreenDefinitions<Routes extends ParamListBase> = {
  [Name in keyof Routes]: {
    screen: ComponentType<{ route: RouteProp<Routes, Name> }>;
    /** The deep-link path. Omit it for a screen that only makes sense inside a flow. */
    linking?: string | PathConfig<ParamListBase>;
    options?: NativeStackNavigationOptions;
    /** Gives each item a screen instance of its own, so that no state carries over to another. */
    getId?(route: { params: Routes[Name] }): string;
  };
};
