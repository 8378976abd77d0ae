import { type CSSProperties, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Overlay } from '../ui/Overlay';
import { DROPDOWN_HEIGHT, type DropdownProps, useDropdownStyles } from './dropdown-props';

function placeBeside(anchor: HTMLElement): CSSProperties {
  const { left, top, bottom, width } = anchor.getBoundingClientRect();
  const below = window.innerHeight - bottom - 12;
  const across = Math.max(width, 200);
  const side =
    below >= 180 || below > top
      ? { top: bottom + 4, maxHeight: Math.min(DROPDOWN_HEIGHT, below) }
      : { bottom: window.innerHeight - top + 4, maxHeight: Math.min(DROPDOWN_HEIGHT, top - 12) };
  return { left: Math.min(left, window.innerWidth - across - 8), width: across, ...side };
}

/** Floats beside its field, clear of whatever would clip it. The focus never leaves the field. */
export function Dropdown({ id, anchor, activeId, children }: DropdownProps): ReactNode {
  const styles = useDropdownStyles();
  const [place, setPlace] = useState<CSSProperties>();
  useEffect(() => {
    let frame = 0;
    // The field moves when a page scrolls, an error appears or a keyboard opens.
    const follow = (): void => {
      const next = anchor.current ? placeBeside(anchor.current as unknown as HTMLElement) : undefined;
      setPlace((last) => (JSON.stringify(last) === JSON.stringify(next) ? last : next));
      frame = requestAnimationFrame(follow);
    };
    follow();
    return () => cancelAnimationFrame(frame);
  }, [anchor]);
  useEffect(() => {
    if (activeId && place) document.getElementById(activeId)?.scrollIntoView({ block: 'nearest' });
  }, [activeId, place]);

  if (!place) return null;
  const look = StyleSheet.flatten(styles.list) as CSSProperties;
  return (
    <Overlay>
      <div
        id={id}
        role="listbox"
        aria-label="Suggestions"
        tabIndex={-1}
        onMouseDown={(event) => event.preventDefault()}
        style={{
          ...look,
          ...place,
          position: 'absolute',
          boxSizing: 'border-box',
          borderStyle: 'solid',
          overflowY: 'auto',
          pointerEvents: 'auto',
        }}
      >
        {children}
      </div>
    </Overlay>
  );
}
