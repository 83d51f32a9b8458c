export { DashboardScreen as default } from '@/components/community/dashboard-screen';
