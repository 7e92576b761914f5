// First, because libraries look for WebCrypto as they load.
import './Src/Device/crypto';
import { registerRootComponent } from 'expo';
import App from './App';
// The phone may start the app for this task alone, with no screens.
import './Src/Services/content/backgroundSync';

registerRootComponent(App);
