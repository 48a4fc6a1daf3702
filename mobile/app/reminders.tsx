export { RemindersScreen as default } from '@/components/app/later-screens';
