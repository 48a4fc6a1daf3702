export { RecoverScreen as default } from '@/components/app/later-screens';
