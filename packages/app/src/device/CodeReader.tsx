import type { ReactNode } from 'react';
import { Camera, CameraType } from 'react-native-camera-kit';
import type { CodeReaderProps } from './abilities';

export function CodeReader({ onRead, onFail }: CodeReaderProps): ReactNode {
  return (
    <Camera
      scanBarcode
      cameraType={CameraType.Back}
      resizeMode="cover"
      onReadCode={({ nativeEvent }) => onRead(nativeEvent.codeStringValue)}
      onError={onFail}
      style={{ flex: 1 }}
    />
  );
}
