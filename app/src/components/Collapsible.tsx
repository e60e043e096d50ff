import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Icon, IconDisc, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface CollapsibleProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  icon?: IconName;
  startOpen?: boolean;
  /** Opens it and keeps it open, as when a field inside has an error. */
  forceOpen?: boolean;
}

export function Collapsible({
  title,
  subtitle,
  icon,
  startOpen = false,
  forceOpen,
  children,
}: CollapsibleProps): ReactElement {
  const [open, setOpen] = useState(startOpen);
  if (forceOpen && !open) setOpen(true);

  return (
    <Card flush>
      <Tappable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="flex-row items-center gap-3 rounded-card p-3.5"
      >
        {icon && <IconDisc name={icon} size={34} />}
        <View className="flex-1 gap-0.5">
          <Text variant="row">{title}</Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={12} tone="muted" />
      </Tappable>
      {/* Hidden rather than removed, so that fields inside keep their state. */}
      <View className={open ? 'gap-3 border-t border-line p-3.5' : 'hidden'}>{children}</View>
    </Card>
  );
}
