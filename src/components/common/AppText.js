import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Text, useTheme} from 'react-native-paper';

// `kind` is a style below, and `tone` a colour of the theme.
const AppText = ({kind = 'body', tone, style, ...props}) => {
  const {colors} = useTheme();
  const color = colors[tone ?? (kind === 'detail' ? 'muted' : 'text')];
  return <Text {...props} style={[styles[kind], {color}, style]} />;
};

const styles = StyleSheet.create({
  body: {fontSize: 15},
  strong: {fontSize: 15, fontWeight: 'bold'},
  detail: {fontSize: 13},
  heading: {fontSize: 17, fontWeight: 'bold'},
  figure: {fontSize: 20, fontWeight: 'bold'},
});

export default memo(AppText);
