import {useContext} from 'react';
import {TouchableRipple} from 'react-native-paper';
import {ShieldContext} from './TapShield';

// Whatever can be tapped. It shows a ripple, and a double tap presses it once.
const Tappable = ({onPress, ...props}) => {
  const raiseShield = useContext(ShieldContext);
  return (
    <TouchableRipple
      role="button"
      onPress={() => {
        raiseShield();
        onPress();
      }}
      {...props}
    />
  );
};

export default Tappable;
