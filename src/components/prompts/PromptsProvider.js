import {useMemo, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {PromptsContext} from '../../hooks/usePrompts';
import QuestionDialog from './QuestionDialog';
import Toast from './Toast';

let lastKey = 0;

// Shows the questions of usePrompts one at a time, above everything else.
const PromptsProvider = ({children}) => {
  const [questions, setQuestions] = useState([]);
  const [note, setNote] = useState(null);

  const prompts = useMemo(() => {
    const ask = question =>
      new Promise(resolve => {
        Keyboard.dismiss();
        const key = ++lastKey;
        const onAnswer = answer => {
          setQuestions(waiting => waiting.filter(other => other.key !== key));
          resolve(answer);
        };
        setQuestions(waiting => [
          ...waiting,
          {key, props: {...question, onAnswer}},
        ]);
      });
    return {
      ask,
      confirm: async question => (await ask(question)) === 'confirm',
      toast: text => setNote({key: ++lastKey, text}),
    };
  }, []);

  const [first] = questions;
  return (
    <PromptsContext value={prompts}>
      <View
        collapsable={false}
        importantForAccessibility={first ? 'no-hide-descendants' : 'auto'}
        onTouchStart={() => setNote(null)}
        style={styles.fill}>
        {children}
      </View>
      {note ? <Toast key={note.key} text={note.text} onDone={setNote} /> : null}
      {first ? <QuestionDialog key={first.key} {...first.props} /> : null}
    </PromptsContext>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
});

export default PromptsProvider;
