import {createSlice} from '@reduxjs/toolkit';

/** Preferences apply from here at once; their stored copy is `document.listPreferences`. */
const markupsListSlice = createSlice({
  name: 'markupsList',
  initialState: {preferencesByDocumentId: {}},
  reducers: {
    listPreferencesChanged(state, {payload: {documentId, preferences}}) {
      state.preferencesByDocumentId[documentId] = preferences;
    },
  },
});

export const {listPreferencesChanged} = markupsListSlice.actions;
export default markupsListSlice.reducer;
