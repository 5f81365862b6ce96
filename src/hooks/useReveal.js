import {createContext, useContext, useEffect, useRef} from 'react';

export const RevealContext = createContext(null);

// Ties a field to the page that scrolls it. Put `anchor` on the field's outer
// view. After a failed Save, the first field with a problem comes into view,
// and a screen reader says its `problemText`.
const useReveal = (failedSaves, problemText) => {
  const page = useContext(RevealContext);
  const anchor = useRef(null);
  useEffect(() => {
    if (failedSaves) page.showProblem(anchor, failedSaves, problemText);
  }, [page, failedSaves, problemText]);
  return {anchor, page};
};

export default useReveal;
