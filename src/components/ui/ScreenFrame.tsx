import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TAB_BAR_HEIGHT } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { ADD_BUTTON_SIZE, type AddAction, AddButton } from './AddButton';
import { type ScreenHeaderProps, StackHeader, TabHeader } from './ScreenHeader';

export interface ScreenFrameProps extends ScreenHeaderProps {
  addAction?: AddAction;
  /** For a screen with no way back, such as the first run. */
  isHeaderHidden?: boolean;
  children: ReactNode;
}

function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

function useBottomInset(): number {
  return useSafeAreaInsets().bottom + (useIsTabScreen() ? TAB_BAR_HEIGHT : 0);
}

/** Returns the padding that lets scrolling content clear the home bar, the tab bar and the add button. */
export function useScrollPadding(hasAddButton: boolean): number {
  return useBottomInset() + SPACING.xl + (hasAddButton ? ADD_BUTTON_SIZE + SPACING.sm : 0);
}

/** Background, safe area, header and add button. Most screens use Screen, FormScreen or ListScreen, which build on it. */
export function ScreenFrame({
  addAction,
  isHeaderHidden,
  children,
  ...headerProps
}: ScreenFrameProps): ReactNode {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const Header = useIsTabScreen() ? TabHeader : StackHeader;
  return (
    <View style={{ flex: 1, paddingTop: top, backgroundColor: colors.background }}>
      {!isHeaderHidden && <Header {...headerProps} />}
      {children}
      {addAction && <AddButton {...addAction} bottom={bottomInset + SPACING.lg} />}
    </View>
  );
}
