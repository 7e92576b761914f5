import { createSlice } from '@reduxjs/toolkit';

const sessions = createSlice({
  name: 'sessions',
  initialState: { started: false, online: true, open: {} },
  reducers: {
    appStarted(state) {
      state.started = true;
    },
    connectionChanged(state, { payload: online }) {
      state.online = online;
    },
    lodgeOpened(state, { payload: lodgeId }) {
      state.open[lodgeId] = { syncing: false, failure: null };
    },
    lodgeClosed(state, { payload: lodgeId }) {
      delete state.open[lodgeId];
    },
    syncBegan(state, { payload: lodgeId }) {
      if (state.open[lodgeId]) state.open[lodgeId].syncing = true;
    },
    syncEnded(state, { payload: { lodgeId, failure } }) {
      if (state.open[lodgeId]) state.open[lodgeId] = { syncing: false, failure };
    },
  },
});

export const { appStarted, connectionChanged, lodgeOpened, lodgeClosed, syncBegan, syncEnded } =
  sessions.actions;

export default sessions.reducer;
