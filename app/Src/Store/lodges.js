import { createSlice } from '@reduxjs/toolkit';

const lodges = createSlice({
  name: 'lodges',
  initialState: { currentId: null, byId: {} },
  reducers: {
    membershipStored(state, { payload: membership }) {
      state.byId[membership.lodgeId] = membership;
      state.currentId ??= membership.lodgeId;
    },
    membershipChanged(state, { payload: { lodgeId, changes } }) {
      if (state.byId[lodgeId]) Object.assign(state.byId[lodgeId], changes);
    },
    membershipRemoved(state, { payload: lodgeId }) {
      delete state.byId[lodgeId];
      if (state.currentId === lodgeId) state.currentId = Object.keys(state.byId)[0] ?? null;
    },
    lodgeChosen(state, { payload: lodgeId }) {
      if (state.byId[lodgeId]) state.currentId = lodgeId;
    },
  },
});

export const { membershipStored, membershipChanged, membershipRemoved, lodgeChosen } =
  lodges.actions;

export default lodges.reducer;
