import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { RADIUS, SPACE, TOUCH_TARGET_PT } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Icon, type IconName } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';

interface Props {
  message: string;
  tone?: 'warning' | 'error';
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  testID?: string;
}

export function Banner({
  message,
  tone = 'warning',
  icon = 'alert-outline',
  action,
  testID,
}: Props): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(message);
  const [backgroundColor, color] =
    tone === 'error'
      ? [colors.errorContainer, colors.onErrorContainer]
      : [colors.tertiaryContainer, colors.onTertiaryContainer];

  return (
    <View testID={testID} style={[styles.banner, { backgroundColor }]}>
      <View style={styles.words}>
        <Icon name={icon} color={color} size={20} />
        <Text
          role="alert"
          aria-live="polite"
          variant="bodyMedium"
          style={[styles.message, { color }]}
        >
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="labelLarge" style={[styles.actionLabel, { color }]}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.card,
  },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACE.wideGap,
  },
  message: { flex: 1 },
  action: {
    minHeight: TOUCH_TARGET_PT,
    justifyContent: 'center',
    paddingHorizontal: SPACE.wideGap,
    borderRadius: RADIUS.card,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
