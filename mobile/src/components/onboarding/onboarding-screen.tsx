import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Image, StyleSheet, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { ErrorNotice } from '@/components/controls/error-notice';
import { FormTextField } from '@/components/controls/form-text-field';
import { Notice } from '@/components/controls/notice';
import { Screen } from '@/components/controls/screen';
import { Text } from '@/components/controls/text';
import { useSyncStatus } from '@/lib/hooks/use-log';
import { phone } from '@/lib/this-phone';
import { space } from '@/theme';
import logo from '../../../assets/splash-icon.png';
import { NAME_FIELD, nameSchema } from './name-field';

export function OnboardingScreen(): ReactNode {
  const removed = useSyncStatus(({ connection }) => connection === 'removed');
  const { control, handleSubmit } = useForm({ resolver: zodResolver(nameSchema), defaultValues: { displayName: '' } });
  const create = useMutation({ mutationFn: (name: string) => phone.account.create(name) });

  return (
    <Screen onBack={null} centered>
      <View style={styles.welcome}>
        <Image aria-hidden source={logo} style={styles.logo} />
        <Text role="heading" variant="display" maxFontSizeMultiplier={1.4} centered>
          Puppy Potty Log
        </Text>
        <Text color="quiet" centered>
          One log for the whole family.{'\n'}No account, no email.
        </Text>
      </View>
      {removed && (
        <Notice tone="attention">
          You were removed from the family, or your recovery link was used on another phone, so the log is no longer on
          this one.
        </Notice>
      )}
      <FormTextField {...NAME_FIELD} control={control} hint="Shown beside the entries you log" returnKeyType="done" />
      <ErrorNotice error={create.error} />
      <Button
        label="Create family"
        busy={create.isPending}
        onPress={handleSubmit(({ displayName }) => create.mutate(displayName))}
      />
      <Button
        kind="plain"
        label="Join family"
        disabled={create.isPending}
        onPress={handleSubmit(({ displayName }) =>
          router.navigate({ pathname: '/join', params: { name: displayName } }),
        )}
      />
      <Button
        kind="link"
        label="Use a recovery link"
        disabled={create.isPending}
        onPress={() => router.navigate('/recover')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', gap: space.sm, marginBottom: space.lg },
  logo: { width: 96, height: 96, marginBottom: space.sm },
});
