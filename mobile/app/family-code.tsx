export { FamilyCodeScreen as default } from '@/components/app/later-screens';
