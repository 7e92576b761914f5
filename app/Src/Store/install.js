import { createSlice } from '@reduxjs/toolkit';

/** What this install must remember before any lodge is on it. */
const install = createSlice({
  name: 'install',
  initialState: { id: null, lockouts: {} },
  reducers: {
    installNamed(state, { payload: id }) {
      state.id ??= id;
    },
    lockoutBegan(state, { payload: lockout }) {
      state.lockouts[lockout.lodge.lodgeId] = lockout;
    },
    lockoutEnded(state, { payload: lodgeId }) {
      delete state.lockouts[lodgeId];
    },
  },
});

export const { installNamed, lockoutBegan, lockoutEnded } = install.actions;

export default install.reducer;
