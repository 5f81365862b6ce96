import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {STAGE_PATH} from '../../domain/orders/stages';
import AppText from '../common/AppText';
import Glyph from '../common/Glyph';

// A picture of the pill beside it, so it neither speaks nor grows with the text.
const StageTimeline = ({stage}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const reached = STAGE_PATH.indexOf(stage);
  const link = (at, isDrawn) => (
    <View
      style={[
        styles.link,
        isDrawn && {
          backgroundColor: at <= reached ? colors.primary : colors.line,
        },
      ]}
    />
  );
  return (
    <View aria-hidden style={styles.timeline}>
      {STAGE_PATH.map((step, at) => (
        <View key={step} style={styles.step}>
          <View style={styles.track}>
            {link(at, at > 0)}
            <View
              style={[
                styles.circle,
                at <= reached
                  ? {
                      backgroundColor: colors.primary,
                      borderColor: colors.primary,
                    }
                  : {borderColor: colors.line},
              ]}>
              {at <= reached ? <Glyph name="check" size={16} /> : null}
            </View>
            {link(at + 1, at < STAGE_PATH.length - 1)}
          </View>
          <AppText
            tone={at === reached ? 'text' : 'muted'}
            allowFontScaling={false}
            style={styles.name}>
            {t(`stage.${step}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  timeline: {flexDirection: 'row', marginHorizontal: -8},
  step: {flexGrow: 1, gap: 4},
  track: {flexDirection: 'row', alignItems: 'center'},
  link: {flex: 1, height: 2},
  circle: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: {fontSize: 11, textAlign: 'center'},
});

export default memo(StageTimeline);
