import {memo} from 'react';
import {View} from 'react-native';
import {Icon, useTheme} from 'react-native-paper';

// An icon that only decorates, so screen readers pass over it.
const Glyph = ({name, size = 22, tone = 'text'}) => {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Icon
        source={name}
        size={size}
        color={colors[tone]}
        allowFontScaling={false}
      />
    </View>
  );
};

export default memo(Glyph);
