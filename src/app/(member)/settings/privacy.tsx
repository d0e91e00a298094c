export { default } from '@/app/privacy';
