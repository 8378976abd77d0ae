import type { ReactNode, RefObject } from 'react';
import type { ViewInstance } from 'react-native';
import { RADIUS } from '../ui/theme';
import { makeStyles } from '../ui/ThemeProvider';

export interface DropdownProps {
  id: string;
  anchor: RefObject<ViewInstance | null>;
  /** The id of the row to keep in view. */
  activeId?: string;
  children: ReactNode;
}

export const DROPDOWN_HEIGHT = 296;

export const useDropdownStyles = makeStyles(({ colors, shadow }) => ({
  list: {
    padding: 4,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
}));
