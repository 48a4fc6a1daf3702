export { ImportScreen as default } from '@/components/app/later-screens';
