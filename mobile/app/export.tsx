export { ExportScreen as default } from '@/components/app/later-screens';
