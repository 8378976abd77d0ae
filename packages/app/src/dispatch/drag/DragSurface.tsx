import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView, usePanGesture } from 'react-native-gesture-handler';
import { type DragHandlers, HOLD_MS } from './dragger';

export function DragSurface({
  handlers,
  children,
}: {
  handlers: DragHandlers;
  children: ReactNode;
}): ReactNode {
  const gesture = usePanGesture({
    disableReanimated: true,
    activateAfterLongPress: HOLD_MS,
    onActivate: ({ absoluteX: x, absoluteY: y }) => handlers.lift({ x, y }),
    onUpdate: ({ absoluteX: x, absoluteY: y }) => handlers.move({ x, y }),
    onDeactivate: ({ canceled }) => handlers.end(!canceled),
  });
  return (
    <GestureHandlerRootView style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
