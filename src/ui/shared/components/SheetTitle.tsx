import { createContext, useContext, useEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import { AccessibilityInfo, type Text as NativeText } from 'react-native';
import { Text } from './Text';

/** True once the opening animation has ended. A screen reader cannot focus a view that is still off screen. */
export const HasSheetOpenedContext = createContext(false);

/** The heading of a sheet. It takes the screen reader's focus when the sheet has opened, and when its text changes. */
export function SheetTitle({ children, ...props }: ComponentProps<typeof Text> & { children: string }): ReactNode {
  const hasOpened = useContext(HasSheetOpenedContext);
  const textRef = useRef<NativeText>(null);

  useEffect(() => {
    if (hasOpened && textRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(textRef.current, 'focus');
    }
  }, [hasOpened, children]);

  return (
    <Text ref={textRef} accessible role="heading" variant="cardTitle" {...props}>
      {children}
    </Text>
  );
}
