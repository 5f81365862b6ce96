import {createAction} from '@reduxjs/toolkit';
import {FIRST_SETTINGS} from '../domain/rules/recordRules';
import {shelvesWith, withPages} from '../storage/shelves';

// The records in memory only ever follow what is already on disk.
export const shelvesOpened = createAction('shelves/opened');
export const shelvesWritten = createAction('shelves/written');
export const pagesLoaded = createAction('shelves/pagesLoaded');

// Not a createSlice: Immer would walk and freeze every record at launch.
export const shelvesReducer = (
  shelves = shelvesWith(FIRST_SETTINGS),
  action,
) => {
  if (shelvesOpened.match(action) || shelvesWritten.match(action)) {
    return action.payload.shelves;
  }
  return pagesLoaded.match(action)
    ? withPages(shelves, action.payload)
    : shelves;
};
