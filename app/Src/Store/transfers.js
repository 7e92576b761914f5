import { createSlice } from '@reduxjs/toolkit';

/** By lodge and item: `{ percent }` while a download runs, and `{ failure }` after one fails. */
const transfers = createSlice({
  name: 'transfers',
  initialState: {},
  reducers: {
    transferChanged(state, { payload: { lodgeId, itemId, transfer } }) {
      state[lodgeId] = { ...state[lodgeId], [itemId]: transfer };
    },
    transfersDropped(state, { payload: lodgeId }) {
      delete state[lodgeId];
    },
  },
});

export const { transferChanged, transfersDropped } = transfers.actions;

export default transfers.reducer;
