import {createSelector} from '@reduxjs/toolkit';

export const selectToolSets = state => state.toolSets.sets;
export const selectToolDraft = state => state.toolSets.draft;

export const selectToolSet = (state, setId) =>
  selectToolSets(state).find(set => set.id === setId);

export const selectSavedTools = createSelector(selectToolSets, sets =>
  sets.flatMap(set => set.tools),
);

export const selectSavedTool = (state, toolId) =>
  selectSavedTools(state).find(tool => tool.id === toolId);

/** The media that saved image tools draw, which must outlive the markups they came from. */
export const selectToolMediaIds = createSelector(selectSavedTools, tools =>
  tools.flatMap(tool => tool.template.properties.mediaId ?? []),
);
