export { RecoveryLinkScreen as default } from '@/components/app/later-screens';
