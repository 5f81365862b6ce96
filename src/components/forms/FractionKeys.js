import {withFractionSign} from '../../domain/forms/fractionKeys';
import ChipButton from '../buttons/ChipButton';
import Cluster from '../common/Cluster';

const SIGNS = ['⅛', '¼', '⅓', '½', '⅔', '¾'];

// The decimal keypad has no slash.
const FractionKeys = ({name, value, onChange}) => (
  <Cluster>
    {SIGNS.map(sign => (
      <ChipButton
        key={sign}
        label={sign}
        onPress={() => onChange(name, withFractionSign(value, sign))}
        testID={`fraction-${sign}`}
      />
    ))}
  </Cluster>
);

export default FractionKeys;
