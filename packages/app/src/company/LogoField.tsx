import { type ReactNode, useState } from 'react';
import { Image } from 'react-native';
import { pickPhoto, uploadPhoto } from '../files';
import { useImageUri } from '../files/Photo';
import { type Binding, Field } from '../forms';
import { Button, RADIUS, Row, toastError } from '../ui';

export function LogoField({ value, onChange, ...field }: Binding<string | null | undefined>): ReactNode {
  const { uri } = useImageUri(value, true);
  const [uploading, setUploading] = useState(false);
  async function choose(): Promise<void> {
    const picture = await pickPhoto('library');
    if (!picture) return;
    setUploading(true);
    onChange(await uploadPhoto(picture).finally(() => setUploading(false)));
  }
  return (
    <Field label="Logo" optional hint="Shown on invoices and in the portal." {...field}>
      <Row>
        {value && uri ? (
          <Image
            alt="Your logo"
            aria-label="Your logo"
            source={{ uri }}
            resizeMode="contain"
            style={{ width: 96, height: 56, borderRadius: RADIUS, backgroundColor: '#FFFFFF' }}
          />
        ) : null}
        <Button
          title={value ? 'Change logo' : 'Choose a logo'}
          loading={uploading}
          onPress={() => void choose().catch(toastError)}
        />
        {value ? <Button kind="quiet" title="Remove" onPress={() => onChange(null)} /> : null}
      </Row>
    </Field>
  );
}
