import Signature from 'lucide-react-native/icons/signature';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { type Binding, Field } from '../forms';
import { keepDrawing, KeptPhoto } from '../outbox';
import { Button, Dialog, IconButton, makeStyles, RADIUS, Row, webProps } from '../ui';

export function SignatureField({ value, onChange, ...field }: Binding<string | null | undefined>): ReactNode {
  const [signing, setSigning] = useState(false);
  const [failure, setFailure] = useState<string>();
  function keep(png: string): void {
    setSigning(false);
    setFailure(undefined);
    keepDrawing(png).then(onChange, (error: Error) => setFailure(error.message));
  }
  return (
    <Field label="Signature" optional {...field} error={failure ?? field.error}>
      {value ? (
        <Row gap={0} align="flex-start">
          <KeptPhoto fileId={value} label="Signature" />
          <IconButton icon={Trash} label="Remove the signature" onPress={() => onChange(null)} />
        </Row>
      ) : (
        <Button size="gloved" icon={Signature} title="Get a signature" onPress={() => setSigning(true)} />
      )}
      {signing && <SignaturePad onDone={keep} onClose={() => setSigning(false)} />}
    </Field>
  );
}

/** Ink on paper in either theme, since the picture goes on documents. */
function SignaturePad({
  onDone,
  onClose,
}: {
  onDone: (pngBase64: string) => void;
  onClose: () => void;
}): ReactNode {
  const styles = useStyles();
  const svg = useRef<Svg>(null);
  const [path, setPath] = useState('');
  const draw =
    (verb: 'M' | 'L') =>
    ({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void =>
      setPath((before) => `${before}${verb}${locationX.toFixed(1)} ${locationY.toFixed(1)}`);
  const pad = (
    <View
      role="img"
      aria-label="Signature pad"
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={draw('M')}
      onResponderMove={draw('L')}
      style={styles.pad}
    >
      <Svg ref={svg} width="100%" height="100%" style={styles.ink}>
        <Rect width="100%" height="100%" fill="white" />
        <Path
          d={path}
          fill="none"
          stroke="black"
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
  const buttons = (
    <>
      <Button size="gloved" title="Clear" onPress={() => setPath('')} />
      <Button
        size="gloved"
        kind="main"
        title="Done"
        disabled={!path.includes('L')}
        onPress={() => svg.current?.toDataURL(onDone)}
      />
    </>
  );
  // As the notice, it lies outside the part that scrolls.
  return <Dialog title="Sign here" notice={pad} footer={buttons} onClose={onClose} />;
}

const useStyles = makeStyles(({ colors }) => ({
  pad: {
    height: 220,
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    ...webProps({ touchAction: 'none' }),
  },
  ink: { pointerEvents: 'none' },
}));
