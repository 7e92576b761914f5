import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, persistReducer, persistStore, REHYDRATE } from 'redux-persist';
import installReducer from './install';
import lodgesReducer from './lodges';
import { persistence } from './persisted';
import readingReducer from './reading';
import sessionsReducer from './sessions';
import transfersReducer from './transfers';

const reducer = combineReducers({
  install: installReducer,
  lodges: lodgesReducer,
  reading: readingReducer,
  sessions: sessionsReducer,
  transfers: transfersReducer,
});

export const store = configureStore({
  reducer: persistReducer(persistence, reducer),
  devTools: false,
  middleware: (defaults) =>
    defaults({
      immutableCheck: false,
      serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE], warnAfter: Infinity },
    }),
});

let persistor;

export const loadState = () =>
  new Promise((resolve) => {
    persistor = persistStore(store, null, resolve);
  });

/** Changes are saved soon in any case. Await this where a kill must not come first. */
export const saveState = () => persistor.flush();
