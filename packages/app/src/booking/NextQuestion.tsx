import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Section } from '../ui';
import type { SectionProps } from '../ui/Section';

/** Only a browser's views can scroll to themselves. */
function reveal(view: unknown): void {
  (view as Partial<Element> | null)?.scrollIntoView?.({ block: 'nearest', behavior: 'smooth' });
}

/** A part of the form that the last answer brought. On a phone it would appear out of sight. */
export function NextQuestion(section: SectionProps): ReactNode {
  return (
    <View ref={reveal}>
      <Section {...section} />
    </View>
  );
}
