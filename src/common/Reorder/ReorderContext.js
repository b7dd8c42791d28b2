import {createContext} from 'react';

export const ReorderContext = createContext(null);
