import { lazyScreen } from '@/components/navigation/lazy-screen.web';

export const EditDogScreen = lazyScreen(async () => (await import('@/components/dogs/edit-dog-screen')).EditDogScreen);
export const AddDogScreen = lazyScreen(async () => (await import('@/components/dogs/add-dog-screen')).AddDogScreen);
export const EditEntryScreen = lazyScreen(
  async () => (await import('@/components/entry/edit-entry-screen')).EditEntryScreen,
);
export const ExportScreen = lazyScreen(async () => (await import('@/components/export/export-screen')).ExportScreen);
export const FamilyCodeScreen = lazyScreen(
  async () => (await import('@/components/family/family-code-screen')).FamilyCodeScreen,
);
export const ImportScreen = lazyScreen(async () => (await import('@/components/import/import-screen')).ImportScreen);
export const JoinScreen = lazyScreen(async () => (await import('@/components/onboarding/join-screen')).JoinScreen);
export const OnboardingScreen = lazyScreen(
  async () => (await import('@/components/onboarding/onboarding-screen')).OnboardingScreen,
);
export const PaywallScreen = lazyScreen(
  async () => (await import('@/components/premium/paywall-screen')).PaywallScreen,
);
export const RecoverScreen = lazyScreen(
  async () => (await import('@/components/recovery/recover-screen')).RecoverScreen,
);
export const RecoveryLinkScreen = lazyScreen(
  async () => (await import('@/components/recovery/recovery-link-screen')).RecoveryLinkScreen,
);
export const RemindersScreen = lazyScreen(
  async () => (await import('@/components/reminders/reminders-screen')).RemindersScreen,
);
export const SettingsScreen = lazyScreen(
  async () => (await import('@/components/settings/settings-screen')).SettingsScreen,
);

/** Entry Edit is a tap away on Home. If this fails, opening it tries again. */
export function prepareLikelyScreens(): void {
  EditEntryScreen.prepare().catch(() => undefined);
}
