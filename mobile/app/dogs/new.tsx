export { AddDogScreen as default } from '@/components/app/later-screens';
