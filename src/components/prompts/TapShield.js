import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const DOUBLE_TAP_MS = 350;
const SIZE = 72;

// When a tap changes what is under the finger, the second half of a double tap
// would press whatever is there now. `ref.raise()` covers that spot for a moment.
const TapShield = ({ref, children}) => {
  const lastTouch = useRef({time: 0});
  const [spot, setSpot] = useState(null);

  useImperativeHandle(
    ref,
    () => ({
      raise: () => {
        if (Date.now() - lastTouch.current.time < DOUBLE_TAP_MS)
          setSpot(lastTouch.current);
      },
    }),
    [],
  );

  useEffect(() => {
    if (!spot) return undefined;
    const timer = setTimeout(() => setSpot(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  const noteTouch = ({nativeEvent}) => {
    const [{pageX, pageY}] = nativeEvent.changedTouches;
    lastTouch.current = {
      time: Date.now(),
      left: pageX - SIZE / 2,
      top: pageY - SIZE / 2,
    };
  };

  return (
    <View style={styles.fill} onTouchEndCapture={noteTouch}>
      {children}
      {spot ? (
        <View
          collapsable={false}
          style={[styles.shield, {left: spot.left, top: spot.top}]}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  shield: {position: 'absolute', width: SIZE, height: SIZE},
});

export default TapShield;
