import { Platform } from 'react-native';

/** Attributes that only the browser knows (`aria-sort`, `href`, `title`), to spread onto a component. */
export function webProps(props: Record<string, unknown>): object {
  return Platform.OS === 'web' ? props : {};
}

export interface KeyPress {
  key: string;
  preventDefault(): void;
}
