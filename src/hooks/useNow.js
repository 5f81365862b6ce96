import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {wallClockOf} from '../domain/dates';

const MINUTE_MS = 60000;

const readClock = () => wallClockOf(new Date());

// The wall clock, read each minute and whenever the app comes to the front.
const useNow = () => {
  const [now, setNow] = useState(readClock);
  useEffect(() => {
    const update = () => setNow(readClock());
    const timer = setInterval(update, MINUTE_MS);
    const subscription = AppState.addEventListener('change', update);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return now;
};

export default useNow;
