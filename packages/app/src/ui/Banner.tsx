import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Icon, type IconType } from './Icon';
import { Row, Stack } from './layout';
import { asText, Text } from './Text';
import { RADIUS, type Tone } from './theme';
import { useTheme } from './ThemeProvider';

export interface BannerProps {
  tone?: Tone;
  icon?: IconType;
  title?: string;
  action?: ReactNode;
  /** Runs edge to edge, under a page's header. */
  flush?: boolean;
  children?: ReactNode;
}

const ICONS: Partial<Record<Tone, IconType>> = { red: CircleAlert, amber: CircleAlert, green: CircleCheck };

export function Banner({ tone = 'neutral', icon, title, action, flush, children }: BannerProps): ReactNode {
  const { tones, gutter, wide } = useTheme();
  const shape = {
    backgroundColor: tones[tone].fill,
    borderRadius: flush ? 0 : RADIUS,
    paddingHorizontal: flush ? gutter : 12,
    paddingVertical: 8,
  };
  const interpolated = Array.isArray(children) && children.some((child) => typeof child === 'string');
  // Beside a button, a phone would squeeze a long sentence into a sliver.
  const stacked = !wide && !flush && typeof children === 'string' && children.length > 60;
  return (
    <Row role={tone === 'red' ? 'alert' : 'status'} gap={10} style={shape}>
      <Icon icon={icon ?? ICONS[tone] ?? Info} tone={tone} />
      <Stack gap={0} grow>
        {title ? (
          <Text weight="semibold" tone={tone}>
            {title}
          </Text>
        ) : null}
        {interpolated ? <Text tone={tone}>{children}</Text> : asText(children, { tone })}
        {stacked && action ? <Row style={{ marginVertical: 6 }}>{action}</Row> : null}
      </Stack>
      {!stacked && action}
    </Row>
  );
}
