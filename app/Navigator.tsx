import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/design';
import { useSharedText } from '@/hooks/capture/useSharedText';
import type { Stack } from '@/hooks/useStack';
import type { Routes } from '@/types/routes';

import { AddManyScreen } from './AddManyScreen';
import { CaptureScreen } from './CaptureScreen';
import { HallScreen } from './HallScreen';
import { HallsScreen } from './HallsScreen';
import { LicensesScreen } from './LicensesScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { QuoteDetailScreen } from './QuoteDetailScreen';
import { ReviewRowScreen } from './ReviewRowScreen';
import { SettingsScreen } from './SettingsScreen';

const { Navigator: NativeStack, Screen } = createNativeStackNavigator<Routes>();

// eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would load Skia at launch.
const cardScreens = (): typeof import('./cardScreens') => require('./cardScreens');
// eslint-disable-next-line @typescript-eslint/no-require-imports -- fflate builds its tables as it loads.
const backupScreens = (): typeof import('./backupScreens') => require('./backupScreens');

export function Navigator({ stack: { overHall, open, setTop } }: { stack: Stack }) {
  const { colors, isDark } = useTheme();
  const animation = useReducedMotion() ? 'fade' : 'default';
  useSharedText(open);

  return (
    <NavigationContainer
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
      initialState={{ routes: overHall ? [{ name: 'Hall' }, overHall] : [{ name: 'Hall' }] }}
      onStateChange={(state) => setTop(state?.routes.at(-1))}
      documentTitle={{ enabled: false }}
    >
      <NativeStack screenOptions={{ headerShown: false, animation }}>
        <Screen name="Hall" component={HallScreen} />
        <Screen name="Capture" component={CaptureScreen} />
        <Screen name="AddMany" component={AddManyScreen} />
        <Screen name="ReviewRow" component={ReviewRowScreen} />
        <Screen name="QuoteDetail" component={QuoteDetailScreen} />
        <Screen name="TemplatePicker" getComponent={() => cardScreens().TemplatePickerScreen} />
        <Screen name="CardPreview" getComponent={() => cardScreens().CardPreviewScreen} />
        <Screen name="Templates" getComponent={() => cardScreens().TemplatesScreen} />
        <Screen
          name="Studio"
          getComponent={() => cardScreens().StudioScreen}
          // A drag to the right belongs to a layer or a slider.
          options={{ gestureEnabled: false }}
        />
        <Screen name="Halls" component={HallsScreen} />
        <Screen name="Settings" component={SettingsScreen} />
        <Screen name="Backup" getComponent={() => backupScreens().BackupScreen} />
        <Screen name="Restore" getComponent={() => backupScreens().RestoreScreen} />
        <Screen name="Privacy" component={PrivacyScreen} />
        <Screen name="Licenses" component={LicensesScreen} />
      </NativeStack>
    </NavigationContainer>
  );
}
