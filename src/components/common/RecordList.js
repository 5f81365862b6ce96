import {FlashList} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';

const keyOf = item => item.id;

// These lists are sorted, so a new row must not hold the old ones in place.
const FREE_SCROLLING = {disabled: true};

// A new `query` starts from the top.
const RecordList = ({query, ...props}) => {
  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  return (
    <FlashList
      ref={list}
      keyExtractor={keyOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FREE_SCROLLING}
      {...props}
    />
  );
};

export default RecordList;
