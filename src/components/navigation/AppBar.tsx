import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BRAND } from '@/constants/colors';
import {
  APP_BAR_HEIGHT_PT,
  COMPACT_BAR_HEIGHT_PT,
  PAGE_MAX_WIDTH_PT,
  SPACE,
} from '@/constants/layout';
import { useIsShort } from '@/hooks/useIsShort';
import { RoundButton } from '../controls/RoundButton';

export interface AppBarProps {
  title: string;
  /** Round buttons with the tone "onDark". */
  actions?: ReactNode;
}

export function AppBar(props: AppBarProps): ReactElement {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isStackRoot = useNavigationState((state) => state.routes[0]?.key === key);
  return (
    <StandaloneAppBar {...props} onBack={isStackRoot ? undefined : () => navigation.goBack()} />
  );
}

/** The app bar for a screen outside any navigator. */
export function StandaloneAppBar({
  title,
  actions,
  onBack,
}: AppBarProps & { onBack?: () => void }): ReactElement {
  const insets = useSafeAreaInsets();
  const minHeight = useIsShort() ? COMPACT_BAR_HEIGHT_PT : APP_BAR_HEIGHT_PT;

  return (
    <View
      role="banner"
      style={[
        styles.bar,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[styles.row, { minHeight }]}>
        {onBack && <RoundButton icon="arrow-left" label="Back" tone="onDark" onPress={onBack} />}
        <Text
          role="heading"
          variant="titleLarge"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: BRAND.fill },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: PAGE_MAX_WIDTH_PT,
    paddingHorizontal: SPACE.tight,
  },
  title: { flex: 1, color: BRAND.onFill, paddingHorizontal: SPACE.wideGap },
});
