// Every native module is replaced here, once, for all tests.
import 'react-native-gesture-handler/jestSetup';
