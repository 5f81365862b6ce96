import {createSlice} from '@reduxjs/toolkit';
import {shelvesOpened, shelvesWritten} from './shelvesSlice';

const session = createSlice({
  name: 'session',
  initialState: {
    // 'opening', 'ready' or 'blocked'. While blocked, nothing is written.
    status: 'opening',
    blockedBy: null,
    lastExportAt: null,
    // The order as it was before a stage change, until the next write.
    undo: null,
  },
  reducers: {
    readFailed: (state, {payload}) => ({
      ...state,
      status: 'blocked',
      blockedBy: payload,
    }),
    exportNoted: (state, {payload}) => ({...state, lastExportAt: payload}),
  },
  extraReducers: builder =>
    builder
      .addCase(shelvesOpened, (state, {payload}) => ({
        status: 'ready',
        blockedBy: null,
        lastExportAt: payload.lastExportAt ?? state.lastExportAt,
        undo: null,
      }))
      .addCase(shelvesWritten, (state, {payload}) => ({
        ...state,
        undo: payload.undo,
      })),
});

export const {readFailed, exportNoted} = session.actions;
export const sessionReducer = session.reducer;
