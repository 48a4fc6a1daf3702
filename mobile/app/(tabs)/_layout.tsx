export { Tabs as default } from '@/components/navigation/tabs';
