import {useState} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import AboveKeyboard from './src/components/app/AboveKeyboard';
import CrashBoundary from './src/components/app/CrashBoundary';
import TapShield from './src/components/buttons/TapShield';
import PromptsProvider from './src/components/prompts/PromptsProvider';
import {theme} from './src/constants/theme';
import CrashScreen from './src/screens/CrashScreen';
import {readDeviceLocale} from './src/services/deviceLocale';
import {openKeyValueStore} from './src/services/keyValueStore';
import LaunchGate from './src/stacks/LaunchGate';
import {createAppStore} from './src/store/createAppStore';

const App = () => {
  const [store] = useState(() =>
    createAppStore(openKeyValueStore('records'), readDeviceLocale()),
  );
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <Provider store={store}>
          <PaperProvider theme={theme}>
            <StatusBar barStyle="dark-content" />
            <TapShield>
              <AboveKeyboard>
                <PromptsProvider>
                  <CrashBoundary Fallback={CrashScreen}>
                    <LaunchGate />
                  </CrashBoundary>
                </PromptsProvider>
              </AboveKeyboard>
            </TapShield>
          </PaperProvider>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});

export default App;
