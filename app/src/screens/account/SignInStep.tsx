import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { IconDisc, type IconName } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';

interface SignInStepProps extends PropsWithChildren {
  title: string;
  icon: IconName;
  intro: string;
  onBack: () => void;
}

/** The frame of each step after Welcome. Android's back button goes back a step, as the arrow does. */
export function SignInStep({ title, icon, intro, onBack, children }: SignInStepProps): ReactElement {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <Screen width="narrow" title={title} onBack={onBack}>
      <View className="items-center gap-3 py-3">
        <IconDisc name={icon} size={64} />
        <Text variant="input" tone="muted" className="max-w-full text-center">
          {intro}
        </Text>
      </View>
      {children}
    </Screen>
  );
}
