import {AppRegistry} from 'react-native';
import app from '../app.json';
import '../index';

AppRegistry.runApplication(app.name, {
  rootTag: document.getElementById('phone'),
});
