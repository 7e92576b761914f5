import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Provider, useSelector } from 'react-redux';
import { startApp } from '../Services/start';
import { queryClient } from '../Store/queryClient';
import { store } from '../Store/store';

function WhenStarted({ children }) {
  useEffect(() => {
    startApp();
  }, []);
  return useSelector((state) => state.sessions.started) ? children : null;
}

/** Starts the services, and shows its children once what the phone has stored is loaded. */
export function AppServices({ children }) {
  return (
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <WhenStarted>{children}</WhenStarted>
      </QueryClientProvider>
    </Provider>
  );
}
