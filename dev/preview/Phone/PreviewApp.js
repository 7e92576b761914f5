import { useLayoutEffect } from 'react';
import App from '../../../app/App';
import './quickSignIn';
import useInsets from './useInsets';

/** The app, under the status bar and home bar that the page draws. */
export default function PreviewApp() {
  const { top, bottom } = useInsets();

  useLayoutEffect(() => {
    document.body.style.setProperty('--status-bar', `${top}px`);
    document.body.style.setProperty('--home-bar', `${bottom}px`);
  }, [top, bottom]);

  return <App />;
}
