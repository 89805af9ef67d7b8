import '../global.css';

import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from './components/feedback/ErrorBoundary';
import NoticeHost from './components/feedback/NoticeHost';
import AppearanceProvider from './provider/AppearanceProvider';
import StartupGate from './provider/StartupGate';
import RootStack from './routes/RootStack';

const App = () => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <AppearanceProvider>
        <ErrorBoundary>
          <StartupGate>
            <RootStack />
          </StartupGate>
          <NoticeHost />
        </ErrorBoundary>
      </AppearanceProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
