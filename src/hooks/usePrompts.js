import {createContext, useContext} from 'react';

export const PromptsContext = createContext(null);

// `ask(question)` shows a dialog and resolves with the button that was tapped:
// 'confirm', 'other' or 'cancel', or null if it was dismissed.
// `confirm(question)` resolves true or false, and `toast(text)` shows a passing note.
const usePrompts = () => useContext(PromptsContext);

export default usePrompts;
