import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {parseISO} from 'date-fns/parseISO';
import {useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useTheme} from 'react-native-paper';
import {dayOf, minuteOf} from '../../domain/dates';
import useFormat from '../../hooks/useFormat';
import ChoiceRow from './ChoiceRow';

// The value is a day, or with `hasTime` a wall-clock time.
const DateTimeControl = ({hasTime, ...field}) => {
  const {colors} = useTheme();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const date = parseISO(field.value);
  const choose = chosen =>
    field.onChange(field.name, hasTime ? minuteOf(chosen) : dayOf(chosen));

  // Android has no picker for both, so the time follows the day.
  const askAndroid = (mode, value) =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: format.locale.uses24HourClock,
      onValueChange: (_, chosen) => {
        choose(chosen);
        if (hasTime && mode === 'date') askAndroid('time', chosen);
      },
    });

  const toggle = () => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') askAndroid('date', date);
    else setIsOpen(!isOpen);
  };

  return (
    <>
      <ChoiceRow
        {...field}
        text={hasTime ? format.dueAt(field.value) : format.day(field.value)}
        onPress={toggle}
      />
      {isOpen ? (
        <DateTimePicker
          value={date}
          mode={hasTime ? 'datetime' : 'date'}
          display="inline"
          themeVariant="light"
          accentColor={colors.link}
          onValueChange={(_, chosen) => choose(chosen)}
        />
      ) : null}
    </>
  );
};

export default DateTimeControl;
