import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import PdfWorkerMount from 'components/PdfWorkerMount';
import AppFrame from 'components/AppFrame';
import {useAppLifecycle} from 'hooks/useAppLifecycle';
import {ServicesContext} from 'hooks/useServices';
import {createAppServices} from 'services/createAppServices';
import {createStore} from 'store/index';

const AppContent = () => {
  useAppLifecycle();
  return <AppFrame />;
};

const App = ({services: platformServices, onStoreCreated}) => {
  const [services] = useState(() => createAppServices(platformServices));
  const [store] = useState(() => {
    const newStore = createStore(services);
    onStoreCreated?.(newStore);
    return newStore;
  });

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext.Provider value={services}>
          <PdfWorkerMount />
          <Provider store={store}>
            <AppContent />
          </Provider>
        </ServicesContext.Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({root: {flex: 1}});

export default App;
