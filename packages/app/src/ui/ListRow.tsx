import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconType } from './Icon';
import { asText } from './Text';
import { makeStyles } from './ThemeProvider';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: ReactNode;
  subtitle?: ReactNode;
  icon?: IconType;
  leading?: ReactNode;
  /** A badge or a figure at the right. */
  trailing?: ReactNode;
  /** Buttons or a menu, outside the part that is pressed. */
  actions?: ReactNode;
  to?: string;
  onPress?: () => void;
  selected?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  actions,
  to,
  onPress,
  selected,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon icon={icon} />}
      {leading}
      <View style={styles.texts}>
        {asText(title, { weight: 'medium', lines: 1 })}
        {asText(subtitle || null, { variant: 'caption', muted: true, lines: 2 })}
      </View>
      {trailing || trailing === 0 ? <View style={styles.trailing}>{asText(trailing)}</View> : null}
      {to && !trailing && !actions ? <Icon icon={ChevronRight} size={16} /> : null}
    </>
  );
  return (
    <View style={[styles.row, selected && styles.selected]}>
      {to || onPress ? (
        <Touchable to={to} onPress={onPress} style={styles.body}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ tones, wide }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: tones.blue.fill },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: wide ? 40 : 52,
    paddingHorizontal: wide ? 12 : 16,
    paddingVertical: wide ? 8 : 10,
  },
  texts: { flex: 1, minWidth: 0 },
  trailing: { alignItems: 'flex-end', gap: 2, maxWidth: '50%' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingRight: 8 },
}));
