export { EditEntryScreen as default } from '@/components/app/later-screens';
