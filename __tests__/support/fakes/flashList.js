// @shopify/flash-list. Its own Jest set-up draws ten rows and sets state from
// timers. This draws at once the rows of a very tall screen.
import {Fragment, isValidElement, useImperativeHandle} from 'react';
import {ScrollView} from 'react-native';

const ROWS_DRAWN = 100;

const draw = Part => (!Part || isValidElement(Part) ? Part : <Part />);

export const FlashList = ({
  ref,
  data,
  extraData,
  renderItem,
  keyExtractor = (item, index) => index,
  ItemSeparatorComponent,
  ListEmptyComponent,
  ListFooterComponent,
  ListHeaderComponent,
  ...scrollProps
}) => {
  useImperativeHandle(ref, () => ({scrollToOffset: () => {}}));
  return (
    <ScrollView {...scrollProps}>
      {draw(ListHeaderComponent)}
      {data?.length
        ? data.slice(0, ROWS_DRAWN).map((item, index) => (
            <Fragment key={keyExtractor(item, index)}>
              {index > 0 && draw(ItemSeparatorComponent)}
              {renderItem({item, index, extraData, target: 'Cell'})}
            </Fragment>
          ))
        : draw(ListEmptyComponent)}
      {draw(ListFooterComponent)}
    </ScrollView>
  );
};
