import 'react-native-gesture-handler';
import {AppRegistry} from 'react-native';
import App from './App';
import app from './app.json';
import {startCrashReports} from './src/services/crashReports';

startCrashReports();
AppRegistry.registerComponent(app.name, () => App);
