import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { DROPDOWN_HEIGHT, type DropdownProps, useDropdownStyles } from './dropdown-props';

/** On a phone the list takes room under its field, where the page can scroll it clear of the keyboard. */
export function Dropdown({ children }: DropdownProps): ReactNode {
  return (
    <ScrollView
      nestedScrollEnabled
      keyboardShouldPersistTaps="always"
      style={[useDropdownStyles().list, { maxHeight: DROPDOWN_HEIGHT }]}
    >
      {children}
    </ScrollView>
  );
}
