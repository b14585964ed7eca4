import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useRef } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import Overlays from './src/components/feedback/Overlays';
import { useLanguage } from './src/i18n';
import CodeDetail from './src/screens/CodeDetail';
import Deliveries from './src/screens/Deliveries';
import Enrolment from './src/screens/Enrolment';
import EventDetail from './src/screens/EventDetail';
import EventList from './src/screens/EventList';
import Home from './src/screens/Home';
import Lookup from './src/screens/Lookup';
import PinSetup from './src/screens/PinSetup';
import PinUnlock from './src/screens/PinUnlock';
import Preparation from './src/screens/Preparation';
import Review from './src/screens/Review';
import Scan from './src/screens/Scan';
import ScannerTest from './src/screens/ScannerTest';
import Settings from './src/screens/Settings';
import SignIn from './src/screens/SignIn';
import Startup from './src/screens/Startup';
import Stock from './src/screens/Stock';
import { useDraft, useSession, useSettings } from './src/store';
import { SchemeContext, useColors } from './src/theme';
import { leaveToastBehind } from './src/utils/toast';

const Stack = createNativeStackNavigator();

/** A phase of the session has these screens and no others. */
const SCREENS = {
  loading: { Startup },
  broken: { Startup },
  enrolment: { Enrolment },
  signIn: { SignIn },
  pinSetup: { PinSetup },
  locked: { PinUnlock },
  ready: {
    Home,
    Deliveries,
    Preparation,
    Scan,
    Review,
    EventList,
    EventDetail,
    Stock,
    Lookup,
    CodeDetail,
    Settings,
    ScannerTest,
  },
};

function Navigation() {
  const phase = useSession(session => session.phase);
  const colors = useColors();
  // Where the operator was, to come back to after an unlock.
  const place = useRef(undefined);

  useEffect(() => {
    leaveToastBehind();
    // Every sign-in passes through here, and starts at Home.
    if (phase === 'pinSetup') {
      place.current = undefined;
    }
  }, [phase]);

  function follow(state) {
    const steps = state.index - (place.current?.index ?? 0);
    if (steps !== 0) {
      leaveToastBehind({ keepSuccess: steps < 0 });
    }
    place.current = state;
    const { event, close } = useDraft.getState();
    if (event && !state.routes.some(route => route.name === 'Preparation')) {
      close();
    }
  }

  return (
    <NavigationContainer
      key={phase}
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: colors.page },
      }}
      documentTitle={{ enabled: false }}
      {...(phase === 'ready' && {
        initialState: place.current,
        onStateChange: follow,
      })}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(SCREENS[phase]).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export default function App() {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useLanguage(useSettings(settings => settings.language));

  useEffect(() => {
    // Storage that cannot be read is reported by the session.
    useSettings
      .getState()
      .load()
      .catch(() => {})
      .then(useSession.getState().start);
  }, []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <SchemeContext value={scheme}>
          <StatusBar barStyle="light-content" />
          <Navigation />
          <Overlays />
        </SchemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
