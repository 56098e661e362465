import { SIZES } from '@basswood/config/tokens';
import { clsx } from 'clsx';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from './Backdrop';
import { Icon, type IconName } from './Icon';
import { createKeyProps } from './key-props';
import { getMenuPlacement, type Rectangle } from './menu-placement';
import { RaisedFrame } from './RaisedFrame';
import { Text } from './Text';

export interface MenuItem {
  label: string;
  onSelect: () => void;
  icon?: IconName;
  /** Secondary text under the label. */
  detail?: string;
  isSelected?: boolean;
  isDanger?: boolean;
  isDisabled?: boolean;
  hasDividerAbove?: boolean;
}

interface MenuProps {
  /** The accessible name. */
  label: string;
  items: readonly MenuItem[];
  renderTrigger: (openMenu: () => void) => ReactNode;
  className?: string;
}

/** A popover anchored to its trigger. */
export function Menu({ label, items, renderTrigger, className }: MenuProps): ReactElement {
  const [anchorView, setAnchorView] = useState<View | null>(null);
  const [anchor, setAnchor] = useState<Rectangle | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const pendingItem = useRef<MenuItem | null>(null);
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const closeMenu = (): void => setIsOpen(false);

  function openMenu(): void {
    setAnchor(null);
    setIsOpen(true);
    anchorView?.measure((_left, _top, width, height, x, y) => setAnchor({ x, y, width, height }));
  }

  // iOS cannot present a dialog or picker until this modal is dismissed. Android has no onDismiss.
  function selectItem(item: MenuItem): void {
    closeMenu();
    if (Platform.OS === 'android') item.onSelect();
    else pendingItem.current = item;
  }

  function runPendingItem(): void {
    pendingItem.current?.onSelect();
    pendingItem.current = null;
  }

  const contentHeight = (items.length + 1) * SIZES.touchTarget;
  return (
    <View ref={setAnchorView} collapsable={false} className={className}>
      {renderTrigger(openMenu)}
      <Modal
        aria-label={label}
        visible={isOpen}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={['portrait', 'landscape']}
        onRequestClose={closeMenu}
        onDismiss={runPendingItem}
      >
        <RaisedFrame
          role="menu"
          aria-label={label}
          onAccessibilityEscape={closeMenu}
          className="absolute z-10 rounded-card"
          style={anchor ? getMenuPlacement(anchor, contentHeight, { ...windowSize, insets }) : { opacity: 0 }}
        >
          <ScrollView contentContainerClassName="p-1.5" keyboardShouldPersistTaps="handled">
            {items.map((item, index) => (
              <MenuRow key={index} item={item} onPress={() => selectItem(item)} />
            ))}
          </ScrollView>
        </RaisedFrame>
        <Backdrop onPress={closeMenu} />
      </Modal>
    </View>
  );
}

function MenuRow({ item, onPress }: { item: MenuItem; onPress: () => void }): ReactElement {
  const tone = item.isDanger ? 'danger' : 'ink';
  return (
    <>
      {item.hasDividerAbove && <View className="mx-2.5 my-1 h-px bg-hairline" />}
      <Pressable
        role="menuitem"
        aria-label={item.detail ? `${item.label}, ${item.detail}` : item.label}
        aria-current={item.isSelected}
        accessibilityState={{ selected: item.isSelected }}
        disabled={item.isDisabled}
        onPress={onPress}
        {...createKeyProps({ ' ': onPress })}
        className={clsx(
          'min-h-touch flex-row items-center gap-3 rounded-field px-2.5 py-1 web:-outline-offset-2',
          item.isDisabled ? 'opacity-40' : 'active:bg-well web:hover:bg-well',
        )}
      >
        {item.icon && <Icon name={item.icon} tone={tone} />}
        <View className="flex-1">
          <Text weight="bold" tone={tone} numberOfLines={1}>
            {item.label}
          </Text>
          {item.detail !== undefined && <Text variant="caption">{item.detail}</Text>}
        </View>
        {item.isSelected && <Icon name="check" />}
      </Pressable>
    </>
  );
}
