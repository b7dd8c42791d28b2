import {createSlice} from '@reduxjs/toolkit';

const COLLECTION = 'documentPreferences';

const preferencesSlice = createSlice({
  name: 'documentPreferences',
  initialState: {id: 'listing', sortId: 'openedAt'},
  reducers: {
    preferencesChanged: (state, {payload}) => ({...state, ...payload}),
  },
});

const {preferencesChanged} = preferencesSlice.actions;

export const selectDocumentSortId = state => state.documentPreferences.sortId;

export const loadDocumentPreferences =
  () =>
  async (dispatch, getState, {recordStorage}) => {
    const [preferences] = await recordStorage.load(COLLECTION);
    dispatch(preferencesChanged(preferences));
  };

export const setDocumentSort =
  sortId =>
  async (dispatch, getState, {recordStorage}) => {
    dispatch(preferencesChanged({sortId}));
    await recordStorage.save([
      {collection: COLLECTION, record: getState().documentPreferences},
    ]);
  };

export default preferencesSlice.reducer;
