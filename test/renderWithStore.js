import {render} from '@testing-library/react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {ServicesContext} from 'hooks/useServices';

const INSETS = {top: 24, right: 0, bottom: 20, left: 0};

export function renderWithStore({store, services}, element) {
  return render(
    <ServicesContext.Provider value={services}>
      <Provider store={store}>
        <SafeAreaInsetsContext.Provider value={INSETS}>
          {element}
        </SafeAreaInsetsContext.Provider>
      </Provider>
    </ServicesContext.Provider>,
  );
}
