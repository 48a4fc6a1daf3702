export { OnboardingScreen as default } from '@/components/app/later-screens';
