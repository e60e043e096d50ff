import type { User } from '@tuning/core/api/accounts';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from './Avatar';
import { Text } from './Text';

/** Avatar, name and address, centred, with room for a badge below. */
export function Identity({ user, children }: PropsWithChildren<{ user: User }>): ReactElement {
  return (
    <View className="items-center gap-1 pt-1">
      <Avatar large name={user.name} tier={user.tier} />
      <Text variant="subject" className="mt-1 max-w-full text-center">
        {user.name}
      </Text>
      <Text tone="muted" className="mb-1 max-w-full text-center">
        {user.email}
      </Text>
      {children}
    </View>
  );
}
