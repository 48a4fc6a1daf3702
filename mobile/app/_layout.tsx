import { CrashScreen } from '@/components/app/crash-screen';

export { App as default } from '@/components/app/app';

export const ErrorBoundary = CrashScreen;
// Each screen has its own boundary, so that the tab bar and the other screens outlive a crash.
export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: CrashScreen };
