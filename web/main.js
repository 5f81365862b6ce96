import {AppRegistry} from 'react-native';
import app from '../app.json';
import '../index';

// A double click presses once, as a double tap does on a phone.
document.addEventListener(
  'click',
  event => {
    if (event.pointerType === 'mouse' && event.detail === 2)
      event.stopPropagation();
  },
  {capture: true},
);

AppRegistry.runApplication(app.name, {
  rootTag: document.getElementById('phone'),
});
