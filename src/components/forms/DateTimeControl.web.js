import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {TAP_SIZE} from '../../constants/theme';
import AppText from '../common/AppText';
import Cluster from '../common/Cluster';
import FieldFrame from './FieldFrame';

// The browser's own picker stands in for the phone's.
const DateTimeControl = ({hasTime, value, onChange, ...field}) => {
  const {name, label} = field;
  const {colors} = useTheme();
  return (
    <FieldFrame {...field}>
      <Cluster style={[styles.row, {borderColor: colors.line}]}>
        <AppText tone="muted">{label}</AppText>
        <input
          type={hasTime ? 'datetime-local' : 'date'}
          aria-label={label}
          data-testid={`field-${name}`}
          value={value.slice(0, 16)}
          onChange={({target}) =>
            onChange(
              name,
              target.value && hasTime ? `${target.value}:00` : target.value,
            )
          }
          style={{...INPUT, color: colors.link}}
        />
      </Cluster>
    </FieldFrame>
  );
};

const INPUT = {
  minHeight: TAP_SIZE,
  maxWidth: '100%',
  padding: 0,
  border: 0,
  background: 'none',
  font: 'bold 15px Roboto, sans-serif',
};

const styles = StyleSheet.create({
  row: {justifyContent: 'space-between', borderBottomWidth: 1},
});

export default DateTimeControl;
