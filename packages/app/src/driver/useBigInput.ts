import type { TextInputProps } from 'react-native';
import { useTheme } from '../ui';

/** A field's `input`, for figures that are read at arm's length. Its return key closes the keyboard and saves nothing. */
export function useBigInput(): TextInputProps {
  const { fontSize } = useTheme().type.title;
  return { submitBehavior: 'blurAndSubmit', onSubmitEditing: undefined, style: { minHeight: 54, fontSize } };
}
