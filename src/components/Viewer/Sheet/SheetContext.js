import {createContext, useContext} from 'react';

export const SheetContext = createContext(null);

/** Gives a child of Sheet `{camera, draft, draftMarkups, context, isTyping}`. */
export function useSheet() {
  return useContext(SheetContext);
}
