export { RecentlyDeleted as default } from '@/components/trash/RecentlyDeleted';
