import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';
import { RADIUS } from './theme';
import { makeStyles } from './ThemeProvider';

export interface EmptyProps {
  icon?: IconType;
  title: string;
  /** What to do next. */
  message?: string;
  action?: ReactNode;
}

export function Empty({ icon, title, message, action }: EmptyProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} size={22} />
        </View>
      )}
      <Text variant="heading" align="center" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text muted align="center" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 24,
    paddingVertical: 32,
  },
  icon: {
    padding: 12,
    marginBottom: 8,
    borderRadius: RADIUS + 4,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  text: { maxWidth: 380 },
  action: { marginTop: 12 },
}));
