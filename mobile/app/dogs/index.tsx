export { DogsScreen as default } from '@/components/dogs/dogs-screen';
