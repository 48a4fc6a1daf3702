export { openLink as redirectSystemPath } from '@/components/home/open-link';
