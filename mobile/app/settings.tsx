export { SettingsScreen as default } from '@/components/app/later-screens';
