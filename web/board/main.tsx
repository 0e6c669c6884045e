// First, because zod reads its configuration when a schema is defined.
import './configureZod';
import './board.css';
import {createRoot} from 'react-dom/client';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {ErrorBoundary} from 'components/ErrorBoundary';
import {UiProviders} from 'components/UiProviders';
import {lightTheme} from 'theme';
import {preventFlings} from '../shared/preventFlings';
import {createDraftStore} from './drafts/createDraftStore';
import {WebBoard} from './WebBoard';

preventFlings();

createRoot(document.getElementById('root')!).render(
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <Provider store={createDraftStore()}>
        <UiProviders theme={lightTheme}>
          <ErrorBoundary>
            <WebBoard />
          </ErrorBoundary>
        </UiProviders>
      </Provider>
    </SafeAreaProvider>
  </GestureHandlerRootView>,
);
