import { useMemo } from 'react';
import type { ScrollViewProps, ViewInstance } from 'react-native';
import { useDesk } from '../desk';
import { listIn } from './dragger';

interface PaneProps {
  /** For the view around the scroller. */
  frame: (view: ViewInstance | null) => void;
  scrolling: Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>;
}

/** Lets a drag find a pane and scroll it. `scrollTo` keeps its identity. */
export function usePane(name: 'strip' | 'lanes', scrollTo: (offset: number) => void): PaneProps {
  const { dragger } = useDesk();
  return useMemo(() => {
    const scrolled = { offset: 0 };
    const scrollBy = (pixels: number): void => scrollTo(Math.max(0, scrolled.offset + pixels));
    return {
      frame: listIn(dragger.panes, name, { scrollBy }),
      scrolling: {
        scrollEventThrottle: 16,
        onScroll: ({ nativeEvent }) => void Object.assign(scrolled, { offset: nativeEvent.contentOffset.y }),
      },
    };
  }, [dragger, name, scrollTo]);
}
