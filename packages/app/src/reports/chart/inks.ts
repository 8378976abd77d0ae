import { useTheme } from '../../ui';

export function useInks(): { current: string; before: string } {
  const { tones, colors } = useTheme();
  return { current: tones.blue.text, before: `${colors.muted}80` };
}
