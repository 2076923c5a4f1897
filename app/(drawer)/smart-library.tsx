export { SmartLibrary as default } from '@/components/filing/SmartLibrary';
