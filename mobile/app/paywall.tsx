export { PaywallScreen as default } from '@/components/app/later-screens';
