export { default } from '@/app/rules';
