import type { ScreenDefinitions } from '@/navigation/screen-definitions';
import { DevicesScreen } from '@/screens/devices/devices-screen';
import { LinkDeviceScreen } from '@/screens/devices/link-device-screen';

export type DevicesRoutes = {
  Devices: undefined;
  LinkDevice: undefined;
};

export const devicesScreens = {
  Devices: { screen: DevicesScreen, linking: 'me/devices' },
  LinkDevice: { screen: LinkDeviceScreen },
} satisfies ScreenDefinitions<DevicesRoutes>;
