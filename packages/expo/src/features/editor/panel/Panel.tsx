import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconName } from '~/components/Icon';
import { IconButton } from '~/components/IconButton';
import { Text } from '~/components/Text';
import { useSession } from '../session/hooks';
import { useEditorLayout } from '../use-editor-layout';

interface PanelProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  /** The fill behind `icon`. */
  iconFill?: string;
  /** A link or an icon button beside the close button. */
  action?: ReactNode;
  /** Stays in view while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The header and scrolling body of the card or sheet that `PanelHost` positions. */
export function Panel({
  title,
  subtitle,
  icon,
  iconFill,
  action,
  footer,
  children,
}: PanelProps): ReactElement {
  const { store } = useSession();
  const { isWide } = useEditorLayout();

  return (
    <View role="complementary" aria-label={title} className="shrink grow">
      <View
        className={clsx(
          'flex-row items-center gap-3 border-b border-hairline pl-gutter pr-2',
          isWide ? 'py-3.5' : 'py-1.5',
        )}
      >
        {isWide && (
          <View
            className="h-10 w-10 items-center justify-center rounded-field bg-well"
            style={iconFill ? { backgroundColor: iconFill } : null}
          >
            <Icon name={icon} />
          </View>
        )}
        <View className="flex-1">
          <Text variant="heading" role="heading" aria-level={2} numberOfLines={1}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
        <View className="flex-row items-center">
          {action}
          <IconButton
            icon="close"
            label="Close panel"
            variant="flat"
            tone="muted"
            onPress={() => store.setState({ panel: null })}
          />
        </View>
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
        {children}
      </ScrollView>
      {footer ? (
        <View className={clsx('gap-3 border-t border-hairline px-gutter', isWide ? 'py-4' : 'py-2.5')}>
          {footer}
        </View>
      ) : null}
    </View>
  );
}

/** A group of rows. Its top rule overlaps the line above it, so the first group needs no special case. */
export function PanelSection({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <View className="-mt-px gap-3 border-t border-hairline px-gutter py-3.5">
      {title !== undefined && (
        <Text variant="label" role="heading" aria-level={3}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
