import { AppRegistry } from 'react-native';
import App from '../App.js';
import { name } from '../app.json';
import { translateSeparatorKeys } from '../src/device/browser/separatorKeys.js';
import './fonts.css';
import './page.css';

translateSeparatorKeys();
AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });

// Browsers offer service workers only over HTTPS and on loopback.
navigator.serviceWorker?.register(`${import.meta.env.BASE_URL}offline.js`);
