import {RECORDS} from '../../domain/rules/recordRules';
import {selectSettings} from '../selectors';
import {write} from './queued';

export const putSettings = changes =>
  write({
    change: state => ({
      ...state.shelves,
      settings: [[RECORDS.settings({...selectSettings(state), ...changes})]],
    }),
  });
