export { EditDogScreen as default } from '@/components/app/later-screens';
