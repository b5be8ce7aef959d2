import { useIsFocused } from '@react-navigation/native';
import { memo, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

const FreezableContent = memo(
  function FreezableContent({ children }: PropsWithChildren<{ isFrozen: boolean }>): ReactNode {
    return children;
  },
  (_previous, next) => next.isFrozen,
);

/**
 * Ignores new `children` while the screen is unfocused, so that a drag on one tab does not also
 * re-render the other. Context and store subscriptions inside `children` still update.
 */
export function FrozenWhenHidden({ children }: PropsWithChildren): ReactElement {
  return <FreezableContent isFrozen={!useIsFocused()}>{children}</FreezableContent>;
}
