import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { SPACE } from '../constants/theme.js';

/** The views of a page's fields that show an error. */
export const WrongFields = createContext(null);

/** Gives the ref for a field's view, by which its page finds it while it is `wrong`. */
export const useWrongField = (wrong) => {
  const fields = useContext(WrongFields);
  const ref = useRef(null);
  useEffect(() => {
    if (!wrong || !fields) return undefined;
    const view = ref.current;
    fields.add(view);
    return () => fields.delete(view);
  }, [wrong, fields]);
  return ref;
};

/** Scrolls to the first wrong field whenever `lastTry` changes. Gives the value for `WrongFields`. */
export const useErrorInView = (scrollRef, lastTry) => {
  const [fields] = useState(() => new Set());
  useEffect(() => {
    if (!lastTry || !fields.size || !scrollRef.current) return;
    // A field that kept the focus would pull the page back to itself.
    Keyboard.dismiss();
    const content = scrollRef.current.getInnerViewRef();
    const topOf = (view) => new Promise((resolve) => view.measureLayout(content, (_, y) => resolve(y)));
    Promise.all([...fields].map(topOf)).then((tops) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - SPACE.lg), animated: false }),
    );
  }, [lastTry, fields, scrollRef]);
  return fields;
};
