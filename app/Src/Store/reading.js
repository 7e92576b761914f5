import { createSlice } from '@reduxjs/toolkit';

const reading = createSlice({
  name: 'reading',
  initialState: { textSize: 'medium', lastPages: {} },
  reducers: {
    textSizeChosen(state, { payload: textSize }) {
      state.textSize = textSize;
    },
    pageTurned({ lastPages }, { payload: { lodgeId, itemId, page } }) {
      lastPages[lodgeId] ??= {};
      lastPages[lodgeId][itemId] = page;
    },
    lastPagesPruned({ lastPages }, { payload: { lodgeId, keptIds } }) {
      for (const itemId of Object.keys(lastPages[lodgeId] ?? {})) {
        if (!keptIds.includes(itemId)) delete lastPages[lodgeId][itemId];
      }
      if (keptIds.length === 0) delete lastPages[lodgeId];
    },
  },
});

export const { textSizeChosen, pageTurned, lastPagesPruned } = reading.actions;

export default reading.reducer;
