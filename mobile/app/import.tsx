import { lazyScreen } from '@/components/navigation/lazy-screen';

export default lazyScreen(async () => (await import('@/components/import/import-screen')).ImportScreen);
