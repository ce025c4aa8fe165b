import { DrawerActions, useIsFocused, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { countVisibleCharacters } from '../domain/text';
import { MAX_CONTENT_WIDTH } from '../theme/layout';
import { IconButton } from './IconButton';
import { KeyboardArea } from './KeyboardArea';
import { Text } from './Text';
import { ToastOutlet } from './ToastOutlet';

/** Centres content in a column of MAX_CONTENT_WIDTH, inside the screen margin. */
export const CONTENT_CLASS = 'w-full max-w-content self-center px-4';
/** Ends scrolling content with room for the bottom inset and a toast. */
export const SCROLL_END_CLASS = 'pb-28';
/** The height of SCROLL_END_CLASS. */
export const SCROLL_END_PADDING = 112;

const MAX_LARGE_TITLE_LENGTH = 16;

const NAVIGATION_BUTTONS = {
  menu: { label: 'Open menu', icon: Menu },
  back: { label: 'Back', icon: ArrowLeft },
  close: { label: 'Close', icon: X },
} as const;

interface ScreenProps {
  title: string;
  navigationButton: keyof typeof NAVIGATION_BUTTONS;
  headerActions?: ReactNode;
  /** The main action. It stays in view above the keyboard, and toasts appear above it. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen(props: ScreenProps): ReactElement {
  const { title, navigationButton, headerActions, footer, children } = props;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const isTitleLong =
    useWindowDimensions().width < MAX_CONTENT_WIDTH &&
    countVisibleCharacters(title) > MAX_LARGE_TITLE_LENGTH;

  function navigate(): void {
    Keyboard.dismiss();
    if (navigationButton === 'menu') {
      navigation.dispatch(DrawerActions.openDrawer());
    } else {
      navigation.goBack();
    }
  }

  return (
    <KeyboardArea>
      <View
        className="flex-1 bg-background"
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <View className="min-h-[60px] flex-row items-center gap-1 py-1 pl-2 pr-3">
          <IconButton {...NAVIGATION_BUTTONS[navigationButton]} onPress={navigate} />
          <Text
            role="heading"
            variant={isTitleLong ? 'tableName' : 'title'}
            numberOfLines={3}
            className="flex-1 pl-1"
          >
            {title}
          </Text>
          {headerActions}
        </View>
        <View className="flex-1">
          {children}
          {isFocused && <ToastOutlet bottomInset={footer ? 0 : insets.bottom + 8} />}
        </View>
        {footer && (
          <View
            className={`${CONTENT_CLASS} gap-2 pt-2`}
            style={{ paddingBottom: insets.bottom + 12 }}
          >
            {footer}
          </View>
        )}
      </View>
    </KeyboardArea>
  );
}
