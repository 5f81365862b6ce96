import {memo} from 'react';
import useFormat from '../../hooks/useFormat';
import ChipButton from '../buttons/ChipButton';
import Cluster from '../common/Cluster';
import TextField from './TextField';

// Where a mark could be read two ways, it offers both readings.
const NumberField = ({isWhole, extras, ...field}) => {
  const format = useFormat();
  const readings = field.problem?.params.readings?.map(format.field);
  return (
    <TextField
      keyboardType={isWhole ? 'number-pad' : 'decimal-pad'}
      autoCorrect={false}
      {...field}
      extras={
        readings ? (
          <Cluster>
            {readings.map(text => (
              <ChipButton
                key={text}
                label={text}
                onPress={() => field.onChange(field.name, text)}
                testID="number-reading"
              />
            ))}
          </Cluster>
        ) : (
          extras
        )
      }
    />
  );
};

export default memo(NumberField);
