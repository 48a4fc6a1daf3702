export { JoinScreen as default } from '@/components/app/later-screens';
