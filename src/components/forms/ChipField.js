import ChipButton from '../buttons/ChipButton';
import Cluster from '../common/Cluster';

// One of a few `options`, each {value, label}.
const ChipField = ({name, label, value, options, onChange}) => (
  <Cluster role="radiogroup" aria-label={label} testID={`field-${name}`}>
    {options.map(option => (
      <ChipButton
        key={option.value}
        label={option.label}
        isChosen={option.value === value}
        onPress={() => onChange(name, option.value)}
        testID={`${name}-${option.value}`}
      />
    ))}
  </Cluster>
);

export default ChipField;
