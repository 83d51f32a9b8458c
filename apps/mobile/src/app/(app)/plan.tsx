export { PlanScreen as default } from '@/components/community/plan-screen';
