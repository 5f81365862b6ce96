import {useMemo, useRef} from 'react';
import {AccessibilityInfo, ScrollView, View} from 'react-native';
import {RevealContext} from '../../hooks/useReveal';
import Page from '../common/Page';

const BREATHING_ROOM = 16;

// A scrolling form above a pinned footer. It keeps the field being typed in, and
// the first one that stops a Save, in view.
const FormPage = ({children, footer}) => {
  const scroller = useRef(null);
  const content = useRef(null);
  const view = useRef({
    top: 0,
    height: 0,
    focused: null,
    lastFailure: 0,
  }).current;

  const page = useMemo(() => {
    const show = anchor =>
      anchor?.current?.measureLayout(content.current, (x, y, width, height) => {
        const lowest = y + height + BREATHING_ROOM - view.height;
        const top = Math.min(Math.max(view.top, lowest), y - BREATHING_ROOM);
        if (top !== view.top)
          scroller.current?.scrollTo({y: Math.max(top, 0), animated: false});
      });
    return {
      show,
      showFocused: () => show(view.focused),
      focus: anchor => {
        view.focused = anchor;
        show(anchor);
      },
      blur: anchor => {
        if (view.focused === anchor) view.focused = null;
      },
      // Fields report from top to bottom, so the first report wins.
      showProblem: (anchor, failure, text) => {
        if (failure === view.lastFailure) return;
        view.lastFailure = failure;
        show(anchor);
        AccessibilityInfo.announceForAccessibility(text);
      },
    };
  }, [view]);

  return (
    <Page footer={footer}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={event => {
          view.top = event.nativeEvent.contentOffset.y;
        }}
        onLayout={event => {
          const {height} = event.nativeEvent.layout;
          const hasShrunk = height < view.height;
          view.height = height;
          if (hasShrunk) page.showFocused();
        }}>
        <View ref={content} collapsable={false}>
          <RevealContext value={page}>{children}</RevealContext>
        </View>
      </ScrollView>
    </Page>
  );
};

export default FormPage;
