import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {TextInput, useTheme} from 'react-native-paper';
import FieldFrame from './FieldFrame';

const TextField = ({
  name,
  label,
  value,
  problem,
  failedSaves,
  hint,
  extras,
  onChange,
  onLeave,
  ...input
}) => {
  const {colors} = useTheme();
  return (
    <FieldFrame
      name={name}
      label={label}
      problem={problem}
      failedSaves={failedSaves}
      hint={hint}
      extras={extras}>
      {({anchor, page}) => (
        <TextInput
          label={label}
          aria-label={label}
          value={value}
          error={Boolean(problem)}
          onChangeText={text => onChange(name, text)}
          onFocus={() => page.focus(anchor)}
          onBlur={() => {
            page.blur(anchor);
            onLeave(name);
          }}
          onContentSizeChange={input.multiline ? page.showFocused : undefined}
          activeUnderlineColor={colors.link}
          underlineColor={colors.muted}
          style={{backgroundColor: colors.background}}
          contentStyle={input.multiline && styles.notes}
          testID={`field-${name}`}
          {...input}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  notes: {minHeight: 80, maxHeight: 180},
});

export default memo(TextField);
