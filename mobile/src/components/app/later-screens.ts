/** The screens that launch does not need. A phone runs each when it is first shown, and a browser downloads it then. */
export { EditDogScreen } from '@/components/dogs/edit-dog-screen';
export { AddDogScreen } from '@/components/dogs/add-dog-screen';
export { EditEntryScreen } from '@/components/entry/edit-entry-screen';
export { ExportScreen } from '@/components/export/export-screen';
export { FamilyCodeScreen } from '@/components/family/family-code-screen';
export { ImportScreen } from '@/components/import/import-screen';
export { JoinScreen } from '@/components/onboarding/join-screen';
export { OnboardingScreen } from '@/components/onboarding/onboarding-screen';
export { PaywallScreen } from '@/components/premium/paywall-screen';
export { RecoverScreen } from '@/components/recovery/recover-screen';
export { RecoveryLinkScreen } from '@/components/recovery/recovery-link-screen';
export { RemindersScreen } from '@/components/reminders/reminders-screen';
export { SettingsScreen } from '@/components/settings/settings-screen';

export function prepareLikelyScreens(): void {}
