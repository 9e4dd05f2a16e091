import {createContext} from 'react';

/** An element that Screen shows below its header. */
export const ScreenNoticeContext = createContext(null);
