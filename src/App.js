import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import PdfWorkerMount from 'components/PdfWorkerMount';
import AppFrame from 'components/AppFrame';
import {ServicesContext} from 'hooks/useServices';

const App = ({services, store}) => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider>
      <ServicesContext.Provider value={services}>
        <PdfWorkerMount />
        <Provider store={store}>
          <AppFrame />
        </Provider>
      </ServicesContext.Provider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({root: {flex: 1}});

export default App;
