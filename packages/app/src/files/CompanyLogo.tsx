import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { useMe } from '../api/hooks';
import { Mark } from '../ui/Mark';
import { useImageUri } from './Photo';

/** The hauler's logo, or the product's mark until they have one. */
export function CompanyLogo({ size = 24 }: { size?: number }): ReactNode {
  const { uri } = useImageUri(useMe().company.logoFileId, true);
  return <Logo uri={uri} size={size} />;
}

export function Logo({ uri, size }: { uri?: string; size: number }): ReactNode {
  if (!uri) return <Mark size={size} />;
  return (
    <Image
      aria-hidden
      alt=""
      source={{ uri }}
      resizeMode="contain"
      style={{ width: size, height: size, borderRadius: size / 5, backgroundColor: '#FFFFFF' }}
    />
  );
}
