import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { DesktopShell } from '@/navigation/desktop/desktop-shell';
import { NavigationRoot } from '@/navigation/navigation-root';
import { PhoneShell } from '@/navigation/phone-shell';
import { AppServicesProvider } from '@/providers/app-services-provider';

import {
  createMemoryDesktopWindow,
  type MemoryDesktopWindow,
} from '../dev/stand-ins/memory-desktop-window';
import {
  createTestServices,
  type TestOptions,
  type TestServices,
} from './test-services';

export interface TestApp extends TestServices {
  /** Mounts the phone shell, opened at a deep-link `path` such as `chats/1`. */
  render(path?: string): Promise<void>;
  /** Mounts the desktop shell at a `path` below `/app/`, and returns its window. */
  renderDesktop(path?: string): Promise<MemoryDesktopWindow>;
  /** Mounts `element` as the only screen, inside all providers. */
  renderComponent(element: ReactElement): Promise<void>;
}

const Stack = createNativeStackNavigator();

export function createTestApp(options?: TestOptions): TestApp {
  const testServices = createTestServices(options);
  const { platform, services } = testServices;

  async function renderShell(shell: ReactElement): Promise<void> {
    await services.session.restore();
    render(
      <AppServicesProvider services={services}>{shell}</AppServicesProvider>,
    );
    // The navigation container mounts its screens after reading the initial URL.
    await act(async () => undefined);
  }

  return {
    ...testServices,
    render(path) {
      platform.links.initialUrl = path ? `ciranda://${path}` : null;
      return renderShell(<PhoneShell />);
    },
    async renderDesktop(path) {
      const desktopWindow = createMemoryDesktopWindow();
      platform.links.initialUrl = path ? `ciranda://app/${path}` : null;
      await renderShell(<DesktopShell desktopWindow={desktopWindow} />);

      return desktopWindow;
    },
    renderComponent: (element) =>
      renderShell(
        <NavigationRoot>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Subject">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </NavigationRoot>,
      ),
  };
}
