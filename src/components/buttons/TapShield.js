import {createContext, useCallback, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const DOUBLE_TAP_MS = 350;
const SIZE = 64;

export const ShieldContext = createContext(null);

// A tap often changes what is under the finger, so the second half of a double
// tap would press whatever is there now. Calling this context's function covers
// the spot last touched for a moment.
const TapShield = ({children}) => {
  const touched = useRef(null);
  const [spot, setSpot] = useState(null);

  const raise = useCallback(() => {
    setSpot(touched.current);
    touched.current = null;
  }, []);

  useEffect(() => {
    if (!spot) return undefined;
    const timer = setTimeout(() => setSpot(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  const noteTouch = ({nativeEvent}) => {
    const [{pageX, pageY}] = nativeEvent.changedTouches;
    touched.current = {left: pageX - SIZE / 2, top: pageY - SIZE / 2};
  };

  return (
    <View style={styles.fill} onTouchStartCapture={noteTouch}>
      <ShieldContext value={raise}>{children}</ShieldContext>
      {spot ? <View collapsable={false} style={[styles.shield, spot]} /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  shield: {position: 'absolute', width: SIZE, height: SIZE},
});

export default TapShield;
